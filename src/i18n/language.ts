// Hermes has no Intl.PluralRules, without which i18next selects wrong plural forms.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';

import type { Language } from '@/domain/apiTypes';

import { activateLocale, isRightToLeft } from '.';

/** Activates `language` and its layout direction on the phone. Null follows the device. */
export async function activateLanguage(
  language: Language | null,
  setLayoutDirection: (isRightToLeft: boolean) => Promise<void>,
): Promise<void> {
  await activateLocale(
    language,
    getLocales().map((locale) => locale.languageTag),
  );
  await setLayoutDirection(isRightToLeft());
}
