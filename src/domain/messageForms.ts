import * as z from 'zod/mini';

import { findUnknownPlaceholder, mergeText, type MergeValues } from './mergeFields';
import { CHANNELS } from './messages';
import { exceedsSegmentLimit } from './sms';
import { buildTextSchema, requiredTextSchema, shortTextSchema } from './validation';

// Leaves room for merged values within the server's limit for a body.
const MAX_BODY_LENGTH = 10_000;

const messageFields = z.object({
  channel: z.enum(CHANNELS),
  subject: shortTextSchema,
  body: buildTextSchema(MAX_BODY_LENGTH).check(z.minLength(1, 'validation.required')),
  mediaId: z.nullable(z.string()),
});

export type MessageFormValues = z.infer<typeof messageFields>;
export type TemplateFormValues = MessageFormValues & { name: string };

function buildCheck(
  fieldName: keyof MessageFormValues,
  error: string,
  isValid: (values: MessageFormValues) => boolean,
): z.core.$ZodCheck<MessageFormValues> {
  return z.refine(isValid, { path: [fieldName], error });
}

const subjectCheck = buildCheck(
  'subject',
  'validation.required',
  ({ channel, subject }) => channel !== 'email' || subject !== '',
);

function buildSegmentCheck(
  getSentText: (body: string) => string,
): z.core.$ZodCheck<MessageFormValues> {
  return buildCheck(
    'body',
    'errors.text_too_long',
    ({ channel, body }) => channel === 'email' || !exceedsSegmentLimit(getSentText(body)),
  );
}

export const messageFormSchema = messageFields.check(
  subjectCheck,
  buildSegmentCheck((body) => body),
);

/** The segment limit is checked on the body merged with `sampleValues`. */
export function buildTemplateFormSchema(
  sampleValues: MergeValues,
): z.ZodMiniType<TemplateFormValues, TemplateFormValues> {
  return z.extend(messageFields, { name: requiredTextSchema }).check(
    subjectCheck,
    buildCheck(
      'subject',
      'validation.invalid',
      ({ channel, subject }) => channel !== 'email' || !findUnknownPlaceholder(subject),
    ),
    buildCheck('body', 'validation.invalid', ({ body }) => !findUnknownPlaceholder(body)),
    buildSegmentCheck((body) => mergeText(body, sampleValues)),
    buildCheck(
      'mediaId',
      'validation.mmsAttachment',
      ({ channel, mediaId }) => channel !== 'mms' || mediaId !== null,
    ),
  );
}
