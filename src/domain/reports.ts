import type { ActivityType, ApiSchemas, Outcome } from './apiTypes';
import { OUTCOMES } from './contacts';

export type ActivityReport = ApiSchemas['ActivityReport'];
export type RepFigures = ActivityReport['reps'][number];

export interface Slice<Key extends string = string> {
  key: Key;
  count: number;
  /** The slice's fraction of the total. */
  share: number;
  /** The sum of the shares of the preceding slices. */
  offset: number;
}

// There are more activity types than distinguishable hues, so related types share a slice.
const TYPES_BY_GROUP = {
  calls: ['call'],
  messages: ['sms', 'email', 'media_sent'],
  notesAndTasks: ['note', 'task_done'],
  stageChanges: ['stage_change'],
  checkIns: ['check_in'],
  payments: ['payment'],
  invoices: ['invoice_sent'],
  recordChanges: ['create', 'edit', 'delete', 'import', 'export', 'dnc_change'],
} satisfies Record<string, ActivityType[]>;

export type ActivityGroup = keyof typeof TYPES_BY_GROUP;

export function sumCounts(items: readonly { count: number }[]): number {
  return items.reduce((total, item) => total + item.count, 0);
}

export function buildOutcomeSlices({ outcomeCounts }: ActivityReport): Slice<Outcome>[] {
  return buildSlices(OUTCOMES.map((key) => ({ key, count: outcomeCounts[key] ?? 0 })));
}

export function buildActivitySlices(report: ActivityReport): Slice<ActivityGroup>[] {
  const groups = Object.keys(TYPES_BY_GROUP) as ActivityGroup[];
  return buildSlices(groups.map((key) => ({ key, count: sumCounts(listTypeCounts(report, key)) })));
}

export function hasSeveralTypes(group: ActivityGroup): boolean {
  return TYPES_BY_GROUP[group].length > 1;
}

/** Returns the activity types that make up the slice of `group`. */
export function listTypeCounts(
  { activityCounts }: ActivityReport,
  group: ActivityGroup,
): { type: ActivityType; count: number }[] {
  return TYPES_BY_GROUP[group]
    .map((type) => ({ type, count: activityCounts[type] ?? 0 }))
    .filter(({ count }) => count > 0);
}

/** Returns worked ÷ assigned, or null if no contact is assigned. */
export function getProductivityRatio({
  workedCount,
  assignedCount,
}: Pick<RepFigures, 'workedCount' | 'assignedCount'>): number | null {
  return assignedCount > 0 ? workedCount / assignedCount : null;
}

export function rankByProductivity(reps: readonly RepFigures[]): RepFigures[] {
  return [...reps].sort(
    (first, second) => (getProductivityRatio(second) ?? -1) - (getProductivityRatio(first) ?? -1),
  );
}

function buildSlices<Key extends string>(counts: { key: Key; count: number }[]): Slice<Key>[] {
  const total = sumCounts(counts);
  return counts
    .map((item, index) => ({
      ...item,
      share: item.count / total,
      offset: sumCounts(counts.slice(0, index)) / total,
    }))
    .filter(({ count }) => count > 0);
}
