import type { ContactIdentity } from './contacts';
import {
  buildMergeValues,
  listUsedFields,
  type MergeContact,
  type MergeSender,
} from './mergeFields';
import { buildFullBody, mergeMessage, type Message } from './messages';
import { isCallable } from './phoneNumbers';
import { createSegmentCounter, MAX_SMS_SEGMENT_COUNT } from './sms';
import { isEmailAddress } from './validation';

export const MAX_CANDIDATE_COUNT = 10_000;

export type ExclusionReason =
  'do_not_call' | 'no_number' | 'no_email' | 'unsubscribed' | 'duplicate' | 'text_too_long';

export type Candidate = ContactIdentity & MergeContact & { id: string; isBlocked: boolean };

export interface Recipient {
  contact: Candidate;
  /** An E.164 number or a lower-case email address. */
  address: string;
  message: Message;
}

export interface BulkPlan {
  recipients: Recipient[];
  /** A contact is counted under the first reason that applies. */
  exclusionCounts: Partial<Record<ExclusionReason, number>>;
  /** The number of recipients for whom a merge field has no value. */
  incompleteCount: number;
  maxSegmentCount: number;
}

interface PlanInput {
  candidates: Candidate[];
  template: Message;
  sender: MergeSender;
  unsubscribedEmails: ReadonlySet<string>;
}

function findAddress({ email, phones }: Candidate, isEmail: boolean): string | undefined {
  if (!isEmail) return phones.find(isCallable);
  return email && isEmailAddress(email) ? email.toLowerCase() : undefined;
}

export function planBulkSend({
  candidates,
  template,
  sender,
  unsubscribedEmails,
}: PlanInput): BulkPlan {
  const plan: BulkPlan = {
    recipients: [],
    exclusionCounts: {},
    incompleteCount: 0,
    maxSegmentCount: 0,
  };
  const isEmail = template.channel === 'email';
  const usedFields = listUsedFields(template);
  const usedAddresses = new Set<string>();
  const countSegments = createSegmentCounter();

  function addRecipient(contact: Candidate): ExclusionReason | null {
    const address = findAddress(contact, isEmail);
    if (contact.isBlocked) return 'do_not_call';
    if (!address) return isEmail ? 'no_email' : 'no_number';
    if (unsubscribedEmails.has(address)) return 'unsubscribed';
    if (usedAddresses.has(address)) return 'duplicate';

    const values = buildMergeValues(contact, sender);
    const message = mergeMessage(template, values);
    const segmentCount = isEmail ? 0 : countSegments(buildFullBody(message));
    if (segmentCount > MAX_SMS_SEGMENT_COUNT) return 'text_too_long';

    usedAddresses.add(address);
    plan.recipients.push({ contact, address, message });
    plan.maxSegmentCount = Math.max(plan.maxSegmentCount, segmentCount);
    if (usedFields.some((field) => values[field] === '')) plan.incompleteCount += 1;
    return null;
  }

  for (const contact of candidates) {
    const reason = addRecipient(contact);
    if (reason) plan.exclusionCounts[reason] = (plan.exclusionCounts[reason] ?? 0) + 1;
  }
  return plan;
}
