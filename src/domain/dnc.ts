import * as z from 'zod/mini';

import { type CountryCode, normalizePhoneNumber } from './phoneNumbers';
import { shortTextSchema } from './validation';

export interface DncFormValues {
  phone: string;
  reason: string;
}

export function buildDncFormSchema(
  country: CountryCode,
): z.ZodMiniType<DncFormValues, DncFormValues> {
  return z.object({
    phone: shortTextSchema.check(
      z.refine((phone) => normalizePhoneNumber(phone, country), 'validation.completePhone'),
    ),
    reason: shortTextSchema,
  });
}
