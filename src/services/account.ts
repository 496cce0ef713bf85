import { eq } from 'drizzle-orm';

import { replaceRows } from '@/db/bulk';
import type { Db, LocalDatabase } from '@/db/database';
import { type Member, members, type Organization, organizations } from '@/db/schema';
import type { ApiSchemas, Language } from '@/domain/apiTypes';
import { isReadOnly } from '@/domain/organization';

import type { ServiceContext } from './context';
import { getCorrectedTimeMs } from './sync/state';

export interface Account {
  member: Member;
  organization: Organization;
  isManager: boolean;
  isReadOnly: boolean;
}

export async function findAccount(db: Db, memberId: string): Promise<Account | null> {
  const row = await db
    .select({ member: members, organization: organizations })
    .from(members)
    .crossJoin(organizations)
    .where(eq(members.id, memberId))
    .get();
  if (!row) return null;
  return {
    ...row,
    isManager: row.member.role === 'manager',
    isReadOnly: isReadOnly(row.organization, await getCorrectedTimeMs(db)),
  };
}

export async function getAccount(db: Db, memberId: string): Promise<Account> {
  const account = await findAccount(db, memberId);
  if (!account) throw new Error(`memberId=${memberId} is not in the local database`);
  return account;
}

export function listMembers(db: Db): Promise<Member[]> {
  return db.select().from(members).orderBy(members.name);
}

export function saveAccount(
  database: LocalDatabase,
  account: ApiSchemas['Account'],
): Promise<void> {
  return database.runTransaction(async (db) => {
    await replaceRows(db, organizations, [account.organization]);
    await replaceRows(db, members, [account.member]);
  });
}

export async function completeOnboarding(
  context: ServiceContext,
  profile: ApiSchemas['OnboardingRequest'],
): Promise<void> {
  const account = await context.api.request('post', '/onboarding', { body: profile });
  await saveAccount(context.database, account);
  context.requestSync();
}

export function fetchRegions(
  { api }: ServiceContext,
  locale: Language,
): Promise<ApiSchemas['Regions']> {
  return api.request('get', '/regions', { query: { locale } });
}
