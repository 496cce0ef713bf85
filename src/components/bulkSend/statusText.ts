import type { TFunction } from 'i18next';

import type { RecipientStatus } from '@/domain/messages';
import type { BulkProgress } from '@/services/messages/bulkQueries';
import type { Hue } from '@/theme/tokens';

export const RECIPIENT_HUES: Record<RecipientStatus, Hue> = {
  sent: 'green',
  handed_off: 'cyan',
  queued: 'blue',
  failed: 'red',
  skipped: 'slate',
};

export function translateReason(t: TFunction, reason: string): string {
  return t(`recipientReasons.${reason}`, { defaultValue: t('errors.unknown') });
}

/** A bulk text advances only while its screen is open, which `isTexting` reports. */
export function getStatusPill(
  t: TFunction,
  { status, channel, counts }: BulkProgress,
  isTexting = false,
): { label: string; hue: Hue } {
  if (status === 'canceled') return { label: t('bulkStatuses.canceled'), hue: 'slate' };
  if (counts.queued === 0) {
    return counts.failed > 0
      ? { label: t('bulkStatuses.failed', { count: counts.failed }), hue: 'red' }
      : { label: t('bulkStatuses.finished'), hue: 'green' };
  }
  const isSending = channel === 'email' ? status === 'active' : isTexting;
  return isSending
    ? { label: t('bulkStatuses.active'), hue: 'blue' }
    : { label: t('bulkStatuses.paused'), hue: 'amber' };
}

export function getProgress(
  t: TFunction,
  { counts, totalCount }: BulkProgress,
): { label: string; value: number; total: number } {
  const sentCount = counts.sent + counts.handed_off;
  return {
    label: t('bulkSend.progress', { sentCount, totalCount }),
    value: sentCount,
    total: totalCount,
  };
}
