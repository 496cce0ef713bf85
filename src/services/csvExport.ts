import type { Db } from '@/db/database';
import { contacts } from '@/db/schema';
import { buildCsvFileName, formatContactsCsv } from '@/domain/csv/export';
import { formatCalendarDate } from '@/domain/periods';

import { buildContactFilter, type ContactFilter } from './contactQueries';
import { logExport, shareCsvFile } from './csvFiles';
import { IS_CONTACT_BLOCKED, requireCompleteDncList } from './dnc';
import type { Session } from './session';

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
  await logExport(session, { event: 'csvExported', label });
  const date = formatCalendarDate(new Date());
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
