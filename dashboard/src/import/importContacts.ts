import type { Stage } from '@/domain/apiTypes';
import { buildContactDraftsInChunks } from '@/domain/csv/drafts';
import type { ColumnMapping } from '@/domain/csv/fields';
import { buildImportReport, type ImportReport } from '@/domain/csv/report';
import type { LocatedTable } from '@/domain/csv/table';
import type { CountryCode } from '@/domain/phoneNumbers';

import { api } from '../api/client';

const IMPORT_TIMEOUT_MS = 120_000;

interface ImportRequest {
  fileName: string;
  table: LocatedTable;
  mapping: ColumnMapping;
  country: CountryCode;
  stage: Stage;
  listName: string;
}

export interface ImportOutcome {
  importId: string;
  table: LocatedTable;
  report: ImportReport;
}

export async function importContacts({
  fileName,
  table,
  mapping,
  country,
  stage,
  listName,
}: ImportRequest): Promise<ImportOutcome> {
  const draftSet = await buildContactDraftsInChunks(table, mapping, country);
  const contacts = draftSet.drafts.map((draft) => ({ ...draft, stage: draft.stage ?? stage }));
  const { importId, duplicateKeys } = await api.request('post', '/contacts/import', {
    body: { fileName, contacts, listName: listName.trim() || null },
    config: { timeout: IMPORT_TIMEOUT_MS },
  });
  // The report needs only to tell the rows apart, so their indexes serve as ids.
  const results = duplicateKeys.map((duplicateKey, index) => ({
    contactId: String(index),
    duplicateKey,
  }));
  const savedIds = new Set(
    results.filter((result) => result.duplicateKey === null).map((result) => result.contactId),
  );
  return { importId, table, report: buildImportReport({ ...draftSet, table, results }, savedIds) };
}
