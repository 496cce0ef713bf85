import { getFullName } from './contacts';

export const MERGE_FIELDS = [
  'firstName',
  'company',
  'city',
  'lastName',
  'fullName',
  'myName',
  'myCompany',
] as const;

export type MergeField = (typeof MERGE_FIELDS)[number];
export type MergeValues = Record<MergeField, string>;

export interface MergeContact {
  firstName: string;
  lastName: string;
  company: string | null;
  city: string | null;
}

export interface MergeSender {
  member: { name: string };
  organization: { name: string };
}

export interface MergeSegment {
  text: string;
  /** The field whose value `text` is, or null for literal text. */
  field: MergeField | null;
}

// The capture group makes String.split() return each placeholder too.
const PLACEHOLDER_PATTERN = /(\{\{[^{}]*\}\})/g;

function parsePlaceholder(placeholder: string): MergeField | null {
  const name = placeholder.slice(2, -2).trim();
  return MERGE_FIELDS.find((field) => field === name) ?? null;
}

function collapseWhitespace(value: string | null): string {
  return (value ?? '').replace(/\s+/g, ' ').trim();
}

export function formatPlaceholder(field: MergeField): string {
  return `{{${field}}}`;
}

/** Each value is a single line, so that it cannot break a subject. */
export function buildMergeValues(contact: MergeContact, sender: MergeSender): MergeValues {
  return {
    firstName: collapseWhitespace(contact.firstName),
    lastName: collapseWhitespace(contact.lastName),
    fullName: collapseWhitespace(getFullName(contact)),
    company: collapseWhitespace(contact.company),
    city: collapseWhitespace(contact.city),
    myName: collapseWhitespace(sender.member.name),
    myCompany: collapseWhitespace(sender.organization.name),
  };
}

/** An unknown placeholder remains literal text. */
export function mergeSegments(text: string, values: MergeValues): MergeSegment[] {
  return text.split(PLACEHOLDER_PATTERN).map((part, index) => {
    const field = index % 2 === 1 ? parsePlaceholder(part) : null;
    return { text: field ? values[field] : part, field };
  });
}

export function mergeText(text: string, values: MergeValues): string {
  return mergeSegments(text, values)
    .map((segment) => segment.text)
    .join('');
}

export function listUsedFields(message: { subject: string | null; body: string }): MergeField[] {
  const placeholders = `${message.subject ?? ''} ${message.body}`.match(PLACEHOLDER_PATTERN) ?? [];
  return [...new Set(placeholders.flatMap((placeholder) => parsePlaceholder(placeholder) ?? []))];
}

export function findUnknownPlaceholder(text: string): string | undefined {
  return text.match(PLACEHOLDER_PATTERN)?.find((placeholder) => !parsePlaceholder(placeholder));
}
