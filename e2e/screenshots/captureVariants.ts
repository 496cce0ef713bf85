import { type Page, test, type ViewportSize } from '@playwright/test';
import { join } from 'node:path';

import { waitUntilSettled } from '../support/waiting';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');

/** Writes screenshots/<language>/<width>-<theme>/<test title>.png for each viewport and theme. */
export async function captureVariants(page: Page, viewports: ViewportSize[]) {
  const { project, title } = test.info();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await waitUntilSettled(page);
      const variant = `${viewport.width}-${colorScheme}`;
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, project.name, variant, `${title}.png`),
      });
    }
  }
}
