import { dncEntries } from '@/db/schema';
import { formatCsv } from '@/domain/csv/rows';
import { normalizeNumberCells, type NumberCell, validateNumberCount } from '@/domain/dncImport';
import { formatCalendarDate } from '@/domain/periods';
import type { FileGateway } from '@/gateways/files';

import { getAccount } from './account';
import type { ServiceContext } from './context';
import { logExport, shareCsvFile } from './csvFiles';
import { addDncEntries, listEntriesByPhone, requireCompleteDncList } from './dnc';
import { getMemberNames } from './dncList';
import { commitAction } from './sync/action';

const NORMALIZATION_CHUNK_SIZE = 2000;

export interface DncImportRequest {
  cells: readonly NumberCell[];
  reason: string;
  onProgress?(processedCellCount: number): void;
}

export interface DncImportResult {
  addedCount: number;
  /** Numbers that were already listed, or that the file repeats. */
  skippedCount: number;
  invalidCells: NumberCell[];
}

export async function importDncNumbers(
  context: ServiceContext,
  { cells, reason, onProgress }: DncImportRequest,
): Promise<DncImportResult> {
  validateNumberCount(cells.length);
  const { country } = (await getAccount(context.database.db, context.memberId)).organization;
  const phones = new Set<string>();
  const invalidCells: NumberCell[] = [];
  let validCount = 0;
  for (let offset = 0; offset < cells.length; offset += NORMALIZATION_CHUNK_SIZE) {
    onProgress?.(offset);
    // Parsing a whole file in one task would block rendering for seconds on a phone.
    await new Promise((resolve) => setTimeout(resolve));
    const chunkCells = cells.slice(offset, offset + NORMALIZATION_CHUNK_SIZE);
    const chunk = normalizeNumberCells(chunkCells, country);
    chunk.phones.forEach((phone) => phones.add(phone));
    invalidCells.push(...chunk.invalidCells);
    validCount += chunk.phones.length;
    validateNumberCount(validCount);
  }
  const addedCount = await commitAction(
    context,
    async (action) => {
      for (const { phone } of await listEntriesByPhone(action.db, [...phones]))
        phones.delete(phone);
      if (phones.size > 0) {
        const meta = { event: 'dncImported', label: reason, numberCount: phones.size };
        action.logActivity({ type: 'import', meta });
      }
      return addDncEntries(action, [...phones], reason);
    },
    { isAllowedWhenReadOnly: true },
  );
  return { addedCount, skippedCount: validCount - addedCount, invalidCells };
}

/** `headers` names the columns: number, reason, author and date. */
export async function buildDncCsv(
  { database }: ServiceContext,
  headers: string[],
): Promise<string> {
  const { db } = database;
  await requireCompleteDncList(db);
  const authorNames = await getMemberNames(db);
  const { phone, reason, addedBy, addedAt } = dncEntries;
  const entries = await db
    .select({ phone, reason, addedBy, addedAt })
    .from(dncEntries)
    .orderBy(phone);
  return formatCsv([
    headers,
    ...entries.map((entry) => [
      entry.phone,
      entry.reason,
      authorNames.get(entry.addedBy) ?? '',
      entry.addedAt,
    ]),
  ]);
}

export async function exportDncList(
  context: ServiceContext & { gateways: { files: FileGateway } },
  headers: string[],
): Promise<void> {
  const text = await buildDncCsv(context, headers);
  await logExport(context, { event: 'dncExported' });
  const fileName = `do-not-call-${formatCalendarDate(new Date())}.csv`;
  await shareCsvFile(context.gateways.files, fileName, text);
}
