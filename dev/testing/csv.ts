import { parseCsvRows } from '@/domain/csv/rows';
import { type CsvTable, locateTable } from '@/domain/csv/table';

export function parseCsvTable(text: string): CsvTable {
  const { headers, rows } = locateTable(parseCsvRows(text));
  return { headers, rows };
}
