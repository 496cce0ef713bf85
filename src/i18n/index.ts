import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/domain/apiTypes';

import type english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

interface LanguageDefinition {
  nativeName: string;
  isRightToLeft?: boolean;
  loadTranslations(): Promise<{ default: object }>;
}

export const LANGUAGES: Record<Language, LanguageDefinition> = {
  en: { nativeName: 'English', loadTranslations: () => import('./locales/en.json') },
  es: { nativeName: 'Español', loadTranslations: () => import('./locales/es.json') },
  fr: { nativeName: 'Français', loadTranslations: () => import('./locales/fr.json') },
  de: { nativeName: 'Deutsch', loadTranslations: () => import('./locales/de.json') },
  pt: { nativeName: 'Português', loadTranslations: () => import('./locales/pt.json') },
  it: { nativeName: 'Italiano', loadTranslations: () => import('./locales/it.json') },
  hi: { nativeName: 'हिन्दी', loadTranslations: () => import('./locales/hi.json') },
  zh: { nativeName: '简体中文', loadTranslations: () => import('./locales/zh.json') },
  ja: { nativeName: '日本語', loadTranslations: () => import('./locales/ja.json') },
  ar: {
    nativeName: 'العربية',
    isRightToLeft: true,
    loadTranslations: () => import('./locales/ar.json'),
  },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const i18n = createInstance();
void i18n
  .use(initReactI18next)
  .init({ lng: 'en', resources: {}, interpolation: { escapeValue: false } });

export function getLanguage(locale: string): Language {
  return findLanguage(locale) ?? 'en';
}

export function isRightToLeft(): boolean {
  return LANGUAGES[getLanguage(i18n.language)].isRightToLeft === true;
}

/** Activates `language`, or if null the first supported one of `deviceLocales`, with its region. */
export async function activateLocale(
  language: Language | null,
  deviceLocales: readonly string[],
): Promise<void> {
  const activeLanguage = language ?? deviceLocales.map(findLanguage).find(Boolean) ?? 'en';
  const locale = deviceLocales.find((candidate) => findLanguage(candidate) === activeLanguage);
  const translations = await LANGUAGES[activeLanguage].loadTranslations();
  i18n.addResourceBundle(activeLanguage, 'translation', translations.default);
  await i18n.changeLanguage(locale ?? activeLanguage);
}

function findLanguage(locale: string): Language | undefined {
  return LANGUAGE_CODES.find((code) => code === locale.split('-')[0]);
}
