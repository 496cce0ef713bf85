import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/gateways/database';

export type Db = SqliteRemoteDatabase;

type CommitListener = (writtenTableNames: string[]) => void;

/** A query's result with the SQL that produced it, which shows the tables it depends on. */
export interface TrackedResult<Data> {
  data: Data;
  sqlText: string;
}

const WRITE_STATEMENT_PATTERN = /^\s*(?:insert (?:or \w+ )?into|update|delete from) "?(\w+)/i;

/**
 * Serializes statements and whole transactions through one lock, because expo-sqlite's
 * transactions admit unrelated queries, which a rollback would then discard.
 */
export class LocalDatabase {
  /** For reads outside a transaction. Using it inside a callback below deadlocks. */
  readonly db = createDb((statement, params) =>
    this.mutex.runExclusive(() => this.connection.execute(statement, params)),
  );
  private readonly mutex = new Mutex();
  private readonly commitListeners = new Set<CommitListener>();

  constructor(private readonly connection: SqlConnection) {}

  /** Holds the lock throughout, so all statements of `read` see the same data. */
  async runTrackedQuery<Data>(read: (db: Db) => Promise<Data>): Promise<TrackedResult<Data>> {
    let sqlText = '';
    const db = createDb((statement, params) => {
      sqlText += statement;
      return this.connection.execute(statement, params);
    });
    const data = await this.mutex.runExclusive(() => read(db));
    return { data, sqlText };
  }

  async runTransaction<Result>(callback: (db: Db) => Promise<Result>): Promise<Result> {
    const writtenTableNames = new Set<string>();
    const db = createDb((statement, params) => {
      const tableName = WRITE_STATEMENT_PATTERN.exec(statement)?.[1];
      if (tableName) writtenTableNames.add(tableName);
      return this.connection.execute(statement, params);
    });
    const result = await this.mutex.runExclusive(async () => {
      await this.connection.execute('BEGIN IMMEDIATE', []);
      try {
        const callbackResult = await callback(db);
        await this.connection.execute('COMMIT', []);
        return callbackResult;
      } catch (error) {
        await this.connection.execute('ROLLBACK', []);
        throw error;
      }
    });
    this.commitListeners.forEach((listener) => listener([...writtenTableNames]));
    return result;
  }

  subscribeToCommits(listener: CommitListener): () => void {
    this.commitListeners.add(listener);
    return () => this.commitListeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}

function createDb(execute: SqlConnection['execute']): Db {
  return drizzle(async (statement, params, method) => {
    const rows = await execute(statement, params);
    // For `get`, the proxy driver expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}
