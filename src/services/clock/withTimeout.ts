import type { Clock } from './Clock';

export const LOOKUP_TIMEOUT_MS = 8000;

/** Rejects if `lookup` has not settled within `LOOKUP_TIMEOUT_MS`. */
export const withTimeout = <Value>(
  lookup: Promise<Value>,
  clock: Clock,
): Promise<Value> =>
  new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new Error(`Lookup exceeded ${LOOKUP_TIMEOUT_MS} ms`)),
      LOOKUP_TIMEOUT_MS,
    );
    lookup.then(resolve, reject).finally(cancelTimer);
  });
