import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getText, pressButton } from '../support/phone';
import { createPathResolver, listMemberRoutes, openPath } from '../support/routes';
import { pushSampleRecords } from '../support/sampleRecords';
import { buildTextPattern, PLACEHOLDER_PATTERN, readTranslations } from '../support/translations';

const ENGLISH = readTranslations('en');
const SPANISH = readTranslations('es');

function buildLanguagePattern(translations: Record<string, string>) {
  const patterns = Object.values(translations)
    .filter((text) => /\p{L}{2}/u.test(text.replace(PLACEHOLDER_PATTERN, '')))
    .map(buildTextPattern);
  return new RegExp(`^(${patterns.join('|')})$`);
}

const ENGLISH_PATTERN = buildLanguagePattern(ENGLISH);
const SPANISH_PATTERN = buildLanguagePattern(SPANISH);
const SECTIONS = new Set(Object.keys(ENGLISH).map((key) => key.split('.')[0]));
const RAW_KEY_PATTERN = new RegExp(`\\b(${[...SECTIONS].join('|')})\\.[a-z]`);
const ENGLISH_FORMAT_PATTERN =
  /\$\d|\d\s[AP]M\b|\b[A-Z][a-z]+day\b|\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d/;

// The app store formats its own prices, in the locale of the buyer's store account.
const STORE_PRICE_PATTERN = /\$\d+\.99/;

function isUntranslated(text: string) {
  // Some words, such as "Total", are the same in both languages.
  const isEnglish = ENGLISH_PATTERN.test(text) && !SPANISH_PATTERN.test(text);
  const hasEnglishFormat = ENGLISH_FORMAT_PATTERN.test(text.replace(STORE_PRICE_PATTERN, ''));
  return isEnglish || hasEnglishFormat || RAW_KEY_PATTERN.test(text);
}

/** Checks the page's text, placeholders and screen reader labels. */
async function findUntranslatedTexts(page: Page) {
  const texts = await page.evaluate(() => [
    document.body.innerText,
    ...[...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel),
    ...[...document.querySelectorAll('[placeholder]')].map((input) => input.placeholder),
  ]);
  return texts.flatMap((text) => text.split(/\n| · /)).filter(isUntranslated);
}

test(
  'choosing Spanish translates every route, with its dates and amounts',
  { tag: '@acceptance-12' },
  async ({ manager, openPhone }) => {
    test.slow();
    await pushSampleRecords(manager);
    const resolvePath = await createPathResolver(manager);
    const phone = await openPhone(manager, '/settings');
    await pressButton(phone, /^Language/);
    expect(await findUntranslatedTexts(phone)).toContain('Settings');

    await phone.getByRole('radio', { name: 'Español' }).click();

    await expect(getText(phone, SPANISH['settings.signOut'])).toBeVisible();
    for (const route of listMemberRoutes()) {
      await openPath(phone, resolvePath(route));
      await expect(getText(phone, SPANISH['errors.record_not_found']), route).toBeHidden();
      expect.soft(await findUntranslatedTexts(phone), route).toEqual([]);
    }
    await openPath(phone, resolvePath('/invoices/[id]'));
    await expect(phone.getByLabel(/^Total: 12\.345,50\sUS\$$/)).toBeVisible();
    await expect(getText(phone, /10 ene 2099/).first()).toBeVisible();
    await openPath(phone, '/settings');
    await pressButton(phone, SPANISH['settings.signOut']);
    await expect(getText(phone, SPANISH['auth.sendCode'])).toBeVisible();
    expect(await findUntranslatedTexts(phone), '/sign-in').toEqual([]);
  },
);
