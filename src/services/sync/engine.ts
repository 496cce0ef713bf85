import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { getErrorCode } from '@/domain/errors';

import { type DownloadProgress, pullChanges } from './pull';
import { pushPendingOps, type SyncContext } from './push';
import { requeueSentOps } from './sentOps';

const DEBOUNCE_MS = 150;
const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** The error of the latest cycle, or null if it succeeded. */
  errorCode: string | null;
  downloadProgress: DownloadProgress | null;
  /** Increases after each successful cycle, so that other queues can run after a sync. */
  completedCycleCount: number;
}

/** Schedules sync cycles, each a push followed by a pull. Cycles never overlap. */
export class SyncEngine {
  readonly statusStore = createStore<SyncStatus>(() => ({
    isOnline: true,
    isSyncing: false,
    errorCode: null,
    downloadProgress: null,
    completedCycleCount: 0,
  }));
  private readonly mutex = new Mutex();
  private queuedCycle: Promise<void> | null = null;
  private debounceTimer?: ReturnType<typeof setTimeout>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly context: SyncContext) {}

  /** Schedules a cycle if the device is online. Requests within DEBOUNCE_MS share one cycle. */
  requestSync(): void {
    if (this.isStopped || this.debounceTimer || !this.statusStore.getState().isOnline) return;
    this.debounceTimer = setTimeout(() => void this.syncNow(), DEBOUNCE_MS);
  }

  /** Resolves after a cycle that starts after this call. A failure is reported in the status. */
  syncNow(): Promise<void> {
    this.queuedCycle ??= this.mutex.runExclusive(() => {
      this.queuedCycle = null;
      return this.runCycle();
    });
    return this.queuedCycle;
  }

  setOnline(isOnline: boolean): void {
    this.statusStore.setState({ isOnline });
    this.failureCount = 0;
    this.requestSync();
  }

  stop(): void {
    this.isStopped = true;
    this.clearTimers();
  }

  private async runCycle(): Promise<void> {
    this.clearTimers();
    if (this.isStopped) return;
    const { setState } = this.statusStore;
    setState({ isSyncing: true });
    try {
      await this.exchangeChanges().catch((error: unknown) => this.recoverFromRestore(error));
      this.failureCount = 0;
      setState((status) => ({
        errorCode: null,
        completedCycleCount: status.completedCycleCount + 1,
      }));
    } catch (error) {
      setState({ errorCode: getErrorCode(error) });
      this.scheduleRetry();
    } finally {
      setState({ isSyncing: false, downloadProgress: null });
    }
  }

  private async exchangeChanges(): Promise<void> {
    await pushPendingOps(this.context);
    await pullChanges(this.context, {
      onProgress: (downloadProgress) => this.statusStore.setState({ downloadProgress }),
    });
  }

  private async recoverFromRestore(error: unknown): Promise<void> {
    if (getErrorCode(error) !== 'database_restored') throw error;
    await this.context.database.runTransaction(requeueSentOps);
    await this.exchangeChanges();
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const retryDelayMs = Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount,
      MAX_RETRY_DELAY_MS,
    );
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => this.requestSync(), retryDelayMs);
  }

  private clearTimers(): void {
    clearTimeout(this.debounceTimer);
    clearTimeout(this.retryTimer);
    this.debounceTimer = undefined;
  }
}
