import type { LocalDatabase } from '@/db/database';

import type { ApiClient } from './api/client';

/** What a service needs in order to act as the signed-in member. */
export interface ServiceContext {
  memberId: string;
  database: LocalDatabase;
  api: ApiClient;
  createId(): string;
  /** Schedules a sync without waiting for it. */
  requestSync(): void;
}
