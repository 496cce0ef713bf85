import * as z from 'zod/mini';

import type { OpPayload } from './apiTypes';
import { STAGES } from './contacts';
import { buildStoredPhones, type CountryCode, formatPhoneNumber } from './phoneNumbers';
import {
  buildTextSchema,
  longTextSchema,
  MAX_ADDRESS_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  optionalEmailSchema,
  shortTextSchema,
} from './validation';

export const MAX_PHONE_COUNT = 20;
export const MAX_TAG_COUNT = 50;

export function parseTags(text: string): string[] {
  const tags = text.split(/[,，、،]/).map((tag) => tag.trim());
  return [...new Set(tags.filter(Boolean))];
}

function isWithinTagLimits(text: string): boolean {
  const tags = parseTags(text);
  return tags.length <= MAX_TAG_COUNT && tags.every((tag) => tag.length <= MAX_SHORT_TEXT_LENGTH);
}

export const contactFormSchema = z
  .object({
    firstName: shortTextSchema,
    lastName: shortTextSchema,
    phones: z.array(z.object({ number: shortTextSchema })),
    email: optionalEmailSchema,
    company: shortTextSchema,
    address: buildTextSchema(MAX_ADDRESS_LENGTH),
    city: shortTextSchema,
    stage: z.enum(STAGES),
    tags: z.string().check(z.refine(isWithinTagLimits, 'validation.tooLong')),
    notes: longTextSchema,
  })
  .check(
    z.refine(
      (values) => values.firstName || values.lastName || values.phones.some(({ number }) => number),
      { path: ['firstName'], error: 'validation.nameOrPhone' },
    ),
  );

export type ContactFormValues = z.infer<typeof contactFormSchema>;
export type ContactDetails = Required<Pick<OpPayload<'contact'>, keyof ContactFormValues>>;

export function buildContactFormValues(
  contact: Partial<ContactDetails>,
  country: CountryCode,
): ContactFormValues {
  const phones = contact.phones?.length ? contact.phones : [''];
  return {
    firstName: contact.firstName ?? '',
    lastName: contact.lastName ?? '',
    phones: phones.map((phone) => ({ number: formatPhoneNumber(phone, country) })),
    email: contact.email ?? '',
    company: contact.company ?? '',
    address: contact.address ?? '',
    city: contact.city ?? '',
    stage: contact.stage ?? 'lead',
    tags: contact.tags?.join(', ') ?? '',
    notes: contact.notes ?? '',
  };
}

export function buildContactDetails(
  values: ContactFormValues,
  country: CountryCode,
): ContactDetails {
  return {
    ...values,
    phones: buildStoredPhones(
      values.phones.map(({ number }) => number),
      country,
    ),
    email: values.email || null,
    company: values.company || null,
    address: values.address || null,
    city: values.city || null,
    tags: parseTags(values.tags),
  };
}
