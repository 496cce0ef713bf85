import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const LOCALES_DIRECTORY = join(__dirname, '../../src/i18n/locales');
export const PLACEHOLDER_PATTERN = /{{.+?}}/g;

/** Returns the texts of `language` by their full key, such as "tabs.home". */
export function readTranslations(language: string): Record<string, string> {
  const sections = JSON.parse(readFileSync(join(LOCALES_DIRECTORY, `${language}.json`), 'utf8'));
  return Object.fromEntries(
    Object.entries(sections).flatMap(([section, texts]) =>
      Object.entries(texts).map(([name, text]) => [`${section}.${name}`, text]),
    ),
  );
}

/** Returns the source of a regular expression that matches `text` with any placeholder values. */
export function buildTextPattern(text: string) {
  return text
    .split(PLACEHOLDER_PATTERN)
    .map((literal) => literal.replace(/[^\p{L}\p{N} ]/gu, '\\$&'))
    .join('.+');
}
