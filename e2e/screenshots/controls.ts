import { type Page, test } from '@playwright/test';

import { buildTextPattern, readTranslations } from '../support/translations';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'link', 'textbox', 'searchbox'] as const;

/** Returns the topmost control whose name is the current project's translation of `key`. */
export function getControl(page: Page, key: string) {
  const patterns = Object.entries(readTranslations(test.info().project.name))
    .filter(([pluralKey]) => pluralKey === key || pluralKey.startsWith(`${key}_`))
    .map(([, text]) => buildTextPattern(text));
  if (patterns.length === 0) throw new Error(`No translation for key=${key}`);
  // Arabic text can start with direction marks, and the name of a picker is "label: value".
  const name = new RegExp(`^\u200F*(${patterns.join('|')})(:.*)?$`);
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name }))
    .reduce((controls, control) => controls.or(control))
    .or(page.getByRole('button').filter({ has: page.getByText(name) }))
    .last();
}
