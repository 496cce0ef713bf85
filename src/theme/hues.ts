import type { ActivityType, OpPayload, Outcome, Stage } from '@/domain/apiTypes';
import type { ActivityGroup } from '@/domain/reports';

import type { Hue } from './tokens';

export const STAGE_HUES: Record<Stage, Hue> = {
  lead: 'blue',
  prospect: 'violet',
  client: 'green',
  contact: 'slate',
};

export const OUTCOME_HUES: Record<Outcome, Hue> = {
  connected: 'green',
  no_answer: 'amber',
  voicemail: 'violet',
  busy: 'cyan',
  callback: 'blue',
  not_interested: 'slate',
  wrong_number: 'pink',
};

export const ACTIVITY_HUES: Record<ActivityType, Hue> = {
  call: 'blue',
  sms: 'cyan',
  email: 'violet',
  media_sent: 'pink',
  note: 'amber',
  stage_change: 'violet',
  task_done: 'amber',
  invoice_sent: 'pink',
  payment: 'green',
  check_in: 'red',
  import: 'slate',
  export: 'slate',
  create: 'slate',
  edit: 'slate',
  delete: 'slate',
  dnc_change: 'red',
};

export const ACTIVITY_GROUP_HUES: Record<ActivityGroup, Hue> = {
  calls: ACTIVITY_HUES.call,
  messages: ACTIVITY_HUES.sms,
  notesAndTasks: ACTIVITY_HUES.note,
  stageChanges: ACTIVITY_HUES.stage_change,
  checkIns: ACTIVITY_HUES.check_in,
  payments: ACTIVITY_HUES.payment,
  invoices: ACTIVITY_HUES.invoice_sent,
  recordChanges: ACTIVITY_HUES.edit,
};

const AVATAR_HUES: Hue[] = ['blue', 'green', 'amber', 'violet', 'cyan', 'pink'];

export function getAvatarHue(recordId: string): Hue {
  const checksum = [...recordId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_HUES[checksum % AVATAR_HUES.length] ?? 'blue';
}

export function getActivityHue({ type = 'edit', outcome, meta }: OpPayload<'activity'>): Hue {
  if (meta?.blocked) return 'red';
  return outcome ? OUTCOME_HUES[outcome] : ACTIVITY_HUES[type];
}
