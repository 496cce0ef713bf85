// Fails if a translation file lacks a key or plural form, or its placeholders differ from English.
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { LANGUAGE_CODES } from '@/i18n';

const APP_LOCALES_DIRECTORY = 'src/i18n/locales';
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_PATTERN = /\{+[^{}]+\}+/g;

type Messages = Map<string, string>;

function flattenMessages(value: unknown, key = ''): [string, string][] {
  if (typeof value !== 'object' || value === null) return [[key, String(value)]];
  return Object.entries(value).flatMap(([name, child]) =>
    flattenMessages(child, key ? `${key}.${name}` : name),
  );
}

function readMessages(path: string): Messages {
  return new Map(existsSync(path) ? flattenMessages(JSON.parse(readFileSync(path, 'utf8'))) : []);
}

/** Replaces the plural forms of `english` with those that `language` has. */
function expandPluralForms(english: Messages, language: string): Messages {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const entries = [...english].flatMap(([key, text]): [string, string][] => {
    const baseKey = key.replace(PLURAL_SUFFIX_PATTERN, '');
    const otherText = english.get(`${baseKey}_other`);
    if (baseKey === key || otherText === undefined) return [[key, text]];
    return pluralCategories.map((category) => [`${baseKey}_${category}`, otherText]);
  });
  return new Map(entries);
}

function listPlaceholders(key: string, text: string): string {
  // These forms can express their count as a word.
  const isCountOptional = /_(zero|one|two)$/.test(key);
  const placeholders = [...new Set(text.match(PLACEHOLDER_PATTERN))];
  return placeholders
    .filter((name) => !(isCountOptional && name.startsWith('{{count')))
    .sort()
    .join(' ');
}

function listProblems(directory: string, language: string): string[] {
  const path = `${directory}/${language}.json`;
  const expectedMessages = expandPluralForms(readMessages(`${directory}/en.json`), language);
  const messages = readMessages(path);
  const problems = [...messages.keys()]
    .filter((key) => !expectedMessages.has(key))
    .map((key) => `key=${key} is not in English`);
  for (const [key, englishText] of expectedMessages) {
    const text = messages.get(key);
    const expectedPlaceholders = listPlaceholders(key, englishText);
    if (!text) problems.push(`key=${key} is missing`);
    else if (listPlaceholders(key, text) !== expectedPlaceholders)
      problems.push(`key=${key} must have the placeholders [${expectedPlaceholders}]`);
  }
  return problems.map((problem) => `${path}: ${problem}`);
}

const serverDirectories = readdirSync('server/callstride')
  .map((name) => `server/callstride/${name}/locales`)
  .filter(existsSync);
const allProblems = [APP_LOCALES_DIRECTORY, ...serverDirectories].flatMap((directory) =>
  LANGUAGE_CODES.flatMap((language) => listProblems(directory, language)),
);
console.log(allProblems.join('\n') || `${LANGUAGE_CODES.length} languages are complete`);
process.exitCode = Number(allProblems.length > 0);
