import type { ApiSchemas } from '@/domain/apiTypes';

import type { ApiClient } from './client';

// Keeps each request well within the API client's timeout.
const MAX_BATCH_SIZE = 5000;

export type AssignmentResult = ApiSchemas['AssignmentResult'];

export async function postAssignment(
  api: ApiClient,
  contactIds: string[],
  repIds: string[],
): Promise<AssignmentResult> {
  // A multiple of the rep count continues the round-robin from one batch to the next.
  const batchSize = MAX_BATCH_SIZE - (MAX_BATCH_SIZE % repIds.length);
  const total = { assignedCount: 0, skippedCount: 0 };
  for (let startIndex = 0; startIndex < contactIds.length; startIndex += batchSize) {
    const body = { contactIds: contactIds.slice(startIndex, startIndex + batchSize), repIds };
    const result = await api.request('post', '/team/assignments', { body });
    total.assignedCount += result.assignedCount;
    total.skippedCount += result.skippedCount;
  }
  return total;
}
