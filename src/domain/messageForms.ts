import * as z from 'zod/mini';

import type { Attachment } from './media';
import { findUnknownPlaceholder, type MergeValues } from './mergeFields';
import { buildFullBody, CHANNELS, isSentAsLink, mergeMessage, type Message } from './messages';
import { exceedsSegmentLimit } from './sms';
import { buildTextSchema, requiredTextSchema, shortTextSchema } from './validation';

// Leaves room for merged values within the server's limit for a body.
const MAX_BODY_LENGTH = 10_000;

const messageFields = z.object({
  channel: z.enum(CHANNELS),
  subject: shortTextSchema,
  body: buildTextSchema(MAX_BODY_LENGTH).check(z.minLength(1, 'validation.required')),
  attachment: z.custom<Attachment | null>(),
});

export type MessageFormValues = z.infer<typeof messageFields>;
export type TemplateFormValues = MessageFormValues & { name: string };

function rejectIf(
  fieldName: keyof MessageFormValues,
  error: string,
  isInvalid: (values: MessageFormValues) => unknown,
): z.core.$ZodCheck<MessageFormValues> {
  return z.refine((values) => !isInvalid(values), { path: [fieldName], error });
}

function isTextTooLong(message: Message): boolean {
  return message.channel !== 'email' && exceedsSegmentLimit(buildFullBody(message));
}

const subjectCheck = rejectIf(
  'subject',
  'validation.required',
  ({ channel, subject }) => channel === 'email' && subject === '',
);

export const messageFormSchema = messageFields.check(
  subjectCheck,
  rejectIf('body', 'errors.text_too_long', isTextTooLong),
);

/** The segment limit is checked on the body merged with `sampleValues`. */
export function buildTemplateFormSchema(
  sampleValues: MergeValues,
): z.ZodMiniType<TemplateFormValues, TemplateFormValues> {
  return z.extend(messageFields, { name: requiredTextSchema }).check(
    subjectCheck,
    rejectIf(
      'subject',
      'validation.invalid',
      ({ channel, subject }) => channel === 'email' && findUnknownPlaceholder(subject),
    ),
    rejectIf('body', 'validation.invalid', ({ body }) => findUnknownPlaceholder(body)),
    rejectIf('body', 'errors.text_too_long', (values) =>
      isTextTooLong(mergeMessage(values, sampleValues)),
    ),
    rejectIf(
      'attachment',
      'validation.mmsAttachment',
      ({ channel, attachment }) => channel === 'mms' && !attachment,
    ),
    rejectIf('attachment', 'templates.mmsTooLarge', isOversizedMms),
  );
}

export function isOversizedMms(message: Message): boolean {
  return message.channel === 'mms' && isSentAsLink(message);
}
