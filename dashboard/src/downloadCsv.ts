import { buildCsvFileName } from '@/domain/csv/export';
import { CSV_MIME_TYPE } from '@/domain/csv/rows';

export function downloadCsv(fileNameParts: string[], text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: CSV_MIME_TYPE }));
  link.download = buildCsvFileName(...fileNameParts);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href));
}
