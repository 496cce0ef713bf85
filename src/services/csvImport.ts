import { eq } from 'drizzle-orm';

import { matchAny } from '@/db/bulk';
import type { Db } from '@/db/database';
import { contacts, syncOps } from '@/db/schema';
import { buildContactDraftsInChunks } from '@/domain/csv/drafts';
import type { ColumnMapping } from '@/domain/csv/fields';
import { type ImportDestination, NEW_LIST_ID } from '@/domain/csv/importForm';
import { hasNameColumn } from '@/domain/csv/mapping';
import { buildImportReport, type CsvImport, type ImportReport } from '@/domain/csv/report';
import type { LocatedTable } from '@/domain/csv/table';
import { AppError } from '@/domain/errors';

import { getAccount } from './account';
import { addContactDrafts } from './contactImport';
import type { ServiceContext } from './context';
import { addListMembers, addStaticList } from './lists';
import { commitAction } from './sync/action';

export interface CsvImportInput extends ImportDestination {
  fileName: string;
  table: LocatedTable;
  mapping: ColumnMapping;
  onProgress?(processedRowCount: number): void;
}

export interface CommittedImport extends CsvImport, Omit<ImportDestination, 'listName'> {
  activityId: string;
  fileName: string;
}

export interface LiveImportReport extends ImportReport {
  /** Whether the server has checked the contacts against the whole organization. */
  isSynced: boolean;
}

/** Writes the contacts, opt-outs and list in one transaction, so an interruption writes nothing. */
export async function importCsvTable(
  context: ServiceContext,
  input: CsvImportInput,
): Promise<CommittedImport> {
  const { fileName, table, mapping, stage, onProgress } = input;
  if (!hasNameColumn(mapping))
    throw new AppError('csv_no_name_column', 'mapping has no name field');
  const { country } = (await getAccount(context.database.db, context.memberId)).organization;
  const draftSet = await buildContactDraftsInChunks(table, mapping, country, onProgress);
  return commitAction(context, async (action) => {
    const listId =
      input.listId === NEW_LIST_ID ? addStaticList(action, input.listName) : input.listId;
    const results = await addContactDrafts(context, action, { drafts: draftSet.drafts, stage });
    const contactIds = results.map((result) => result.contactId);
    if (listId) await addListMembers(action, listId, contactIds);
    const meta = { event: 'csvImported', label: fileName };
    const activityId = action.logActivity({ type: 'import', meta });
    return { ...draftSet, table, results, activityId, fileName, stage, listId };
  });
}

/** Sync discards a contact that the server finds to be a duplicate, which changes the report. */
export async function getImportReport(
  db: Db,
  csvImport: CommittedImport,
): Promise<LiveImportReport> {
  const contactIds = csvImport.results.map((result) => result.contactId);
  const savedContacts = await db
    .select({ id: contacts.id })
    .from(contacts)
    .where(matchAny(contacts.id, contactIds));
  const savedIds = new Set(savedContacts.map((contact) => contact.id));
  // The activity is the import's last op.
  const lastOp = await db
    .select()
    .from(syncOps)
    .where(eq(syncOps.recordId, csvImport.activityId))
    .get();
  return { ...buildImportReport(csvImport, savedIds), isSynced: !lastOp };
}
