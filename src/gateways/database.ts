export const CONNECTION_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA cache_size = -32000';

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
