import type { ActivityType, OpPayload, Stage } from './apiTypes';

export type ActivityDraft = OpPayload<'activity'> & { type: ActivityType };

/** Returns the activities that record writing `changedFields` to `contact`. */
export function buildEditActivities(
  contact: { id: string; stage?: Stage },
  changedFields: OpPayload<'contact'>,
): ActivityDraft[] {
  const { stage, ...otherFields } = changedFields;
  const activities: ActivityDraft[] = [];
  if (stage) {
    activities.push({
      type: 'stage_change',
      contactId: contact.id,
      meta: { from: contact.stage ?? null, to: stage },
    });
  }
  if (Object.keys(otherFields).length > 0) {
    activities.push({ type: 'edit', contactId: contact.id, meta: { event: 'contactEdited' } });
  }
  return activities;
}
