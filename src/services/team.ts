import { desc, eq } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { activities, type Activity, type Contact, contacts } from '@/db/schema';
import type { Period } from '@/domain/periods';
import type { TeamMember } from '@/domain/team';

import type { ServiceContext } from './context';

export async function fetchTeamMembers(
  { api }: ServiceContext,
  period: Period,
): Promise<TeamMember[]> {
  return (await api.request('get', '/team', { query: period })).members;
}

export async function inviteMember({ api }: ServiceContext, email: string): Promise<void> {
  await api.request('post', '/team/invitations', { body: { email } });
}

export async function resendInvitation({ api }: ServiceContext, id: string): Promise<void> {
  await api.request('post', '/team/invitations/{member_id}/resend', { path: { member_id: id } });
}

export async function revokeInvitation({ api }: ServiceContext, id: string): Promise<void> {
  await api.request('delete', '/team/invitations/{member_id}', { path: { member_id: id } });
}

export async function promoteMember({ api }: ServiceContext, id: string): Promise<void> {
  await api.request('post', '/team/members/{member_id}/promote', { path: { member_id: id } });
}

export async function removeMember({ api }: ServiceContext, id: string): Promise<void> {
  await api.request('delete', '/team/members/{member_id}', { path: { member_id: id } });
}

export function listMemberActivities(
  db: Db,
  memberId: string,
  limit: number,
): Promise<{ activity: Activity; contact: Contact | null }[]> {
  return db
    .select({ activity: activities, contact: contacts })
    .from(activities)
    .leftJoin(contacts, eq(contacts.id, activities.contactId))
    .where(eq(activities.repId, memberId))
    .orderBy(desc(activities.at))
    .limit(limit);
}
