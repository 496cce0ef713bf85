import { formatISO } from 'date-fns/formatISO';

import type { Db } from '@/db/database';
import { contacts } from '@/db/schema';
import { buildCsvFileName, formatContactsCsv } from '@/domain/csv/export';

import { buildContactFilter, type ContactFilter } from './contactQueries';
import { shareCsvFile } from './csvFiles';
import { IS_CONTACT_BLOCKED, requireCompleteDncList } from './dnc';
import type { Session } from './session';
import { commitAction } from './sync/action';

export interface ExportScope {
  /** Names the file and the activity. */
  label: string;
  filter: ContactFilter;
}

export async function exportContacts(
  session: Session,
  { label, filter }: ExportScope,
): Promise<void> {
  const text = await buildContactsCsv(session.database.db, filter);
  // The share sheet reports no result, so the activity is logged before the data can leave.
  await commitAction(
    session,
    (action) => action.logActivity({ type: 'export', meta: { event: 'csvExported', label } }),
    { isAllowedWhenReadOnly: true },
  );
  const date = formatISO(new Date(), { representation: 'date' });
  await shareCsvFile(session.gateways.files, buildCsvFileName(label, date), text);
}

export async function buildContactsCsv(db: Db, filter: ContactFilter): Promise<string> {
  await requireCompleteDncList(db);
  const { firstName, lastName, phones, email, company, address, city, stage, tags, notes } =
    contacts;
  const columns = {
    firstName,
    lastName,
    phones,
    email,
    company,
    address,
    city,
    stage,
    tags,
    notes,
  };
  const rows = await db
    .select({ ...columns, dnc: IS_CONTACT_BLOCKED })
    .from(contacts)
    .where(await buildContactFilter(db, filter))
    .orderBy(contacts.sortKey);
  return formatContactsCsv(rows);
}
