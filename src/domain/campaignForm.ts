import * as z from 'zod/mini';

import { DIAL_MODES } from './campaigns';
import { longTextSchema, shortTextSchema } from './validation';

// Values of the form's `audience` field other than a list id.
export const ALL_CONTACTS_AUDIENCE = 'all';
export const UNREACHED_AUDIENCE = 'unreached';

export const campaignFormSchema = z.object({
  name: shortTextSchema,
  audience: z.string().check(z.minLength(1, 'validation.campaignAudience')),
  mode: z.enum(DIAL_MODES),
  answerTemplateId: z.nullable(z.string()),
  noAnswerTemplateId: z.nullable(z.string()),
  callScript: longTextSchema,
});

export type CampaignFormValues = z.infer<typeof campaignFormSchema>;

/** Selects a list, the contacts that a campaign did not reach, or with neither id all contacts. */
export interface Audience {
  listId: string | null;
  sourceCampaignId: string | null;
}

export type CampaignDetails = Omit<CampaignFormValues, 'audience'> & Audience;

export function buildCampaignFormValues(details: Partial<CampaignDetails>): CampaignFormValues {
  return {
    name: details.name ?? '',
    audience: serializeAudience(details),
    mode: details.mode ?? 'sweep',
    answerTemplateId: details.answerTemplateId ?? null,
    noAnswerTemplateId: details.noAnswerTemplateId ?? null,
    callScript: details.callScript ?? '',
  };
}

export function parseAudience(audience: string, sourceCampaignId: string | null = null): Audience {
  if (audience === UNREACHED_AUDIENCE) return { listId: null, sourceCampaignId };
  return { listId: audience === ALL_CONTACTS_AUDIENCE ? null : audience, sourceCampaignId: null };
}

function serializeAudience({ listId, sourceCampaignId }: Partial<Audience>): string {
  if (sourceCampaignId) return UNREACHED_AUDIENCE;
  return listId === null ? ALL_CONTACTS_AUDIENCE : (listId ?? '');
}
