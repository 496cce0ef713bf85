import type { ActivityMeta } from '@/domain/apiTypes';
import { validateCsvBytes, validateCsvSize } from '@/domain/csv/file';
import { CSV_MIME_TYPE, CSV_PICKER_MIME_TYPES } from '@/domain/csv/rows';
import type { FileGateway, LocalFile } from '@/gateways/files';

import type { ServiceContext } from './context';
import { commitAction } from './sync/action';

export interface CsvFile extends LocalFile {
  bytes: Uint8Array;
}

/** Resolves to null if the user cancels. Rejects a file that is too large or is not text. */
export async function pickCsvFile(files: FileGateway): Promise<CsvFile | null> {
  const file = await files.pickFile(CSV_PICKER_MIME_TYPES);
  if (!file) return null;
  validateCsvSize(file.sizeBytes);
  const bytes = await files.readBytes(file.uri);
  validateCsvBytes(bytes);
  return { ...file, bytes };
}

export async function shareCsvFile(
  files: FileGateway,
  fileName: string,
  text: string,
): Promise<void> {
  await files.shareFile(await files.writeTextFile(fileName, CSV_MIME_TYPE, text));
}

/** Call this before sharing the file, because the share sheet reports no result. */
export function logExport(context: ServiceContext, meta: ActivityMeta): Promise<string> {
  return commitAction(context, (action) => action.logActivity({ type: 'export', meta }), {
    isAllowedWhenReadOnly: true,
  });
}
