import type { TFunction } from 'i18next';

import { AppError, getErrorCode } from '@/domain/errors';

export function translateErrorCode(
  t: TFunction,
  code: string,
  params: AppError['params'] = {},
): string {
  return t(`errors.${code}`, { ...params, defaultValue: t('errors.unknown') });
}

export function translateError(t: TFunction, error: unknown): string {
  return translateErrorCode(t, getErrorCode(error), error instanceof AppError ? error.params : {});
}

/** Translates the message of a form schema, which is a translation key. */
export function translateValidationMessage(
  t: TFunction,
  key: string | undefined,
): string | undefined {
  return key === undefined ? undefined : t(key, { defaultValue: t('validation.invalid') });
}
