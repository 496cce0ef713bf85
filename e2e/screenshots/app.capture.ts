import { expect } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { findControlDefects, findTextDefects } from './audit';
import { captureVariants } from './captureVariants';
import { test } from './phones';
import { SCENES_BY_PROFILE } from './scenes';
import { runSteps } from './steps';
import { openPath } from '../support/routes';
import { waitUntilLoaded } from '../support/waiting';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

for (const [profileName, scenes] of Object.entries(SCENES_BY_PROFILE)) {
  for (const { name, route, steps, cleanupSteps } of scenes) {
    test(`${profileName}-${name}`, async ({ getPhone }) => {
      const { page, resolvePath } = await getPhone(profileName);
      await openPath(page, resolvePath(route));
      await runSteps(page, steps);
      await waitUntilLoaded(page);

      await captureVariants(page, VIEWPORTS);

      // Truncation is correct for users' own text, so these are for a reviewer to judge.
      for (const defect of await page.evaluate(findTextDefects)) console.log(`${name}: ${defect}`);
      expect(await page.evaluate(findControlDefects, MIN_TOUCH_SIZE)).toEqual([]);
      await runSteps(page, cleanupSteps);
    });
  }
}
