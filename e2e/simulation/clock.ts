import { AsyncLocalStorage } from 'node:async_hooks';

const skewStorage = new AsyncLocalStorage<number>();

/** Makes `Date.now` honor `runWithClockSkew`. Returns the function that reverts this. */
export function installSkewedClock() {
  const getRealTimeMs = Date.now;
  Date.now = () => getRealTimeMs() + (skewStorage.getStore() ?? 0);
  return () => void (Date.now = getRealTimeMs);
}

export function runWithClockSkew<Result>(skewMs: number, callback: () => Result) {
  return skewStorage.run(skewMs, callback);
}
