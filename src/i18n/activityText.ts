import type { TFunction } from 'i18next';

import type { ActivityMeta, OpPayload } from '@/domain/apiTypes';
import { STAGES } from '@/domain/contacts';

import type { Formatters } from './formatters';

/** `meta.event` names a translation in `activityEvents` that is more specific than the type. */
export function getActivityTitle(t: TFunction, activity: OpPayload<'activity'>): string {
  const { type = 'edit', outcome, meta = {} } = activity;
  const stage = type === 'stage_change' && STAGES.find((candidate) => candidate === meta.to);
  const typeTitle = t(`activityTypes.${type}`);
  if (meta.blocked) return t(type === 'call' ? 'timeline.blockedCall' : 'timeline.blockedMessage');
  if (outcome && meta.outsideCallingHours) {
    return [t(`outcomes.${outcome}`), t('callingHours.outsideTitle')].join(' · ');
  }
  if (outcome) return t(`outcomes.${outcome}`);
  if (stage) return t('timeline.movedTo', { stage: t(`stageTabs.${stage}`) });
  return meta.event ? t(`activityEvents.${meta.event}`, { defaultValue: typeTitle }) : typeTitle;
}

/** Returns the short facts of an activity: `meta.label`, the amount and the call's duration. */
export function getActivityDetails(
  formatters: Formatters,
  { label, amountMinor, durationSeconds }: ActivityMeta,
): string[] {
  return [
    typeof label === 'string' ? label : '',
    typeof amountMinor === 'number' ? formatters.formatMoney(amountMinor) : '',
    typeof durationSeconds === 'number'
      ? formatters.formatApproximateDuration(durationSeconds)
      : '',
  ].filter(Boolean);
}
