// Field rules shared by forms. Each message is a translation key. Limits equal the server's.
import * as z from 'zod/mini';

export const MAX_SHORT_TEXT_LENGTH = 255;
export const MAX_ADDRESS_LENGTH = 1000;
export const MAX_LONG_TEXT_LENGTH = 32_000;

const EMAIL_PATTERN = /^[^\s@<>,;]+@[^\s@<>,;]+\.[^\s@<>,;.]+$/;

export function isEmailAddress(text: string): boolean {
  return text.length <= MAX_SHORT_TEXT_LENGTH && EMAIL_PATTERN.test(text);
}

export function buildTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.trim(), z.maxLength(maxLength, 'validation.tooLong'));
}

export const shortTextSchema = buildTextSchema(MAX_SHORT_TEXT_LENGTH);
export const longTextSchema = buildTextSchema(MAX_LONG_TEXT_LENGTH);
export const requiredTextSchema = shortTextSchema.check(z.minLength(1, 'validation.required'));
export const emailSchema = shortTextSchema.check(z.refine(isEmailAddress, 'validation.email'));
export const optionalEmailSchema = shortTextSchema.check(
  z.refine((text) => text === '' || isEmailAddress(text), 'validation.email'),
);
