import { desc, eq, getTableColumns } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { type CheckIn, checkInEntity, checkIns, contacts } from '@/db/schema';
import type { ContactIdentity } from '@/domain/contacts';
import type { Position } from '@/domain/geo';

import type { ServiceContext } from './context';
import { commitAction } from './sync/action';

export interface CheckInRequest {
  position: Position;
  contactId: string | null;
  note: string;
}

/** `contact` is null if the check-in has none, or if it is no longer on this phone. */
export type CheckInWithContact = CheckIn & { contact: (ContactIdentity & { id: string }) | null };

export function createCheckIn(
  context: ServiceContext,
  { position, contactId, note }: CheckInRequest,
): Promise<string> {
  return commitAction(context, (action) => {
    const fields = { ...position, contactId, note: note || null, at: action.now };
    const checkInId = action.createRecord(checkInEntity, fields);
    action.logActivity({ type: 'check_in', contactId, meta: { checkInId, note } });
    return checkInId;
  });
}

export function listCheckIns(db: Db, repId: string, limit: number): Promise<CheckInWithContact[]> {
  const { id, firstName, lastName, phones } = contacts;
  return db
    .select({ ...getTableColumns(checkIns), contact: { id, firstName, lastName, phones } })
    .from(checkIns)
    .leftJoin(contacts, eq(contacts.id, checkIns.contactId))
    .where(eq(checkIns.repId, repId))
    .orderBy(desc(checkIns.at))
    .limit(limit);
}
