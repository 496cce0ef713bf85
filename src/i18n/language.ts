// Hermes has no Intl.PluralRules, without which i18next selects wrong plural forms.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';

import type { Language } from '@/domain/apiTypes';

import { activateLocale } from '.';

/** Activates `language` on the phone. Null follows the device. */
export function activateLanguage(language: Language | null): Promise<void> {
  return activateLocale(
    language,
    getLocales().map((locale) => locale.languageTag),
  );
}
