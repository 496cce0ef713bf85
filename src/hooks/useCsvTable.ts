import { useMemo, useState } from 'react';

import { type CsvEncoding, decodeText, DEFAULT_CSV_ENCODING } from '@/domain/csv/encoding';
import type { ColumnMapping, CsvField } from '@/domain/csv/fields';
import { readImportTable } from '@/domain/csv/file';
import { inferColumnMapping } from '@/domain/csv/mapping';
import type { LocatedTable } from '@/domain/csv/table';

interface ParsedFile {
  table: LocatedTable | null;
  /** Why `table` is null. */
  error: unknown;
  mapping: ColumnMapping;
}

export interface CsvTableState extends ParsedFile {
  text: string;
  encoding: CsvEncoding;
  setEncoding(encoding: CsvEncoding): void;
  setHasHeader(hasHeader: boolean): void;
  setColumnField(columnIndex: number, field: CsvField | null): void;
}

/** Parses `bytes` with the user's corrections to the encoding, header row and mapping. */
export function useCsvTable(bytes: Uint8Array): CsvTableState {
  const [encoding, setEncoding] = useState(DEFAULT_CSV_ENCODING);
  const [hasHeader, setHasHeader] = useState<boolean>();
  const [chosenFields, setChosenFields] = useState<Record<number, CsvField | null>>({});
  const text = useMemo(() => decodeText(bytes, encoding), [bytes, encoding]);
  const { table, error, mapping } = useMemo(() => parseFile(text, hasHeader), [text, hasHeader]);
  return {
    text,
    encoding,
    table,
    error,
    mapping: mapping.map((suggestedField, index) => {
      const chosenField = chosenFields[index];
      return chosenField === undefined ? suggestedField : chosenField;
    }),
    setEncoding,
    setHasHeader,
    setColumnField: (index, field) => setChosenFields({ ...chosenFields, [index]: field }),
  };
}

function parseFile(text: string, hasHeader?: boolean): ParsedFile {
  try {
    const table = readImportTable(text, hasHeader);
    return { table, error: null, mapping: inferColumnMapping(table) };
  } catch (error) {
    return { table: null, error, mapping: [] };
  }
}
