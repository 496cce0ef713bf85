import type { AxiosAdapter } from 'axios';

import { loadSession, saveSession, type Session, stopSession } from '@/services/session';

import { runWithClockSkew } from './clock';
import type { ApiAccount } from '../../dev/accounts';
import { createSqlJsDatabase } from '../../dev/testing/sqlJsDatabase';
import { API_URL } from '../support/environment';

/** The app's real session and services, on a device whose clock drifts and whose app crashes. */
export class SimulatedPhone {
  session: Session;
  clockSkewMs = 0;
  /** The app crashes after this many more SQL statements. */
  remainingStatementCount = Infinity;
  private readonly sqlJsDatabase = createSqlJsDatabase();
  private readonly gateways;

  constructor(
    readonly account: ApiAccount,
    adapter: AxiosAdapter,
    createId: () => string,
  ) {
    let credentials;
    this.gateways = {
      http: { baseURL: API_URL, adapter },
      system: { createId },
      database: { openDatabase: (fileName) => this.openConnection(fileName) },
      tokenStorage: {
        loadCredentials: async () => credentials,
        saveCredentials: async (newCredentials) => void (credentials = newCredentials),
      },
    };
  }

  get db() {
    return this.session.database.db;
  }

  get syncStatus() {
    return this.session.syncEngine.statusStore.getState();
  }

  async signIn() {
    this.setSession(await saveSession(this.gateways, this.account));
  }

  async restartApp() {
    await stopSession(this.session);
    this.remainingStatementCount = Infinity;
    this.setSession(await loadSession(this.gateways));
  }

  runService<Result>(service: (session: Session) => Promise<Result>) {
    return runWithClockSkew(this.clockSkewMs, () => service(this.session));
  }

  private setSession(session: Session) {
    // Disables the engine's timers, so that only the seed decides when a cycle runs.
    session.syncEngine.setOnline(false);
    this.session = session;
  }

  private async openConnection(fileName: string) {
    const connection = await this.sqlJsDatabase.openDatabase(fileName);
    const execute = async (statement, params) => {
      this.remainingStatementCount -= 1;
      // ROLLBACK stands for SQLite's recovery of an unfinished transaction.
      if (this.remainingStatementCount < 0 && statement !== 'ROLLBACK') {
        throw new Error('Simulated crash: remainingStatementCount is negative');
      }
      return connection.execute(statement, params);
    };
    return { ...connection, execute };
  }
}
