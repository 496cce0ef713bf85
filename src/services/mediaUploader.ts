import { uploadPendingMedia, type UploadProgress } from './mediaUploads';
import type { Session } from './session';

const INITIAL_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/**
 * Runs the upload queue after each sync cycle, without delaying the next cycle. After a failure it
 * waits for a doubling delay, or for a reconnection. Returns the function that stops it.
 */
export function startMediaUploader(
  session: Session,
  onProgress: (progress: UploadProgress | null) => void,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let isRunning = false;
  let isRunRequested = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function clearRetryTimer(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function scheduleRetry(): void {
    retryTimer = setTimeout(() => {
      clearRetryTimer();
      session.requestSync();
    }, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function runQueue(): Promise<void> {
    isRunning = true;
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await uploadPendingMedia(session, { signal, onProgress });
      }
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } catch {
      if (!signal.aborted) scheduleRetry();
    } finally {
      isRunning = false;
      onProgress(null);
    }
  }

  const unsubscribe = session.syncEngine.statusStore.subscribe((status, previousStatus) => {
    if (status.isOnline && !previousStatus.isOnline) clearRetryTimer();
    if (status.completedCycleCount === previousStatus.completedCycleCount) return;
    isRunRequested = true;
    if (!isRunning && retryTimer === undefined) void runQueue();
  });

  return () => {
    unsubscribe();
    clearRetryTimer();
    controller.abort();
  };
}
