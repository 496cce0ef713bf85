// page_size applies only to a new file, and only before journal_mode is set.
export const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY`;

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(statement: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface DatabaseGateway {
  openDatabase(fileName: string): Promise<SqlConnection>;
  deleteDatabase(fileName: string): Promise<void>;
}
