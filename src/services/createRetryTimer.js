const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Schedules `retry` with exponential backoff and jitter. At most one retry is pending. */
export function createRetryTimer(retry, getRandom) {
  let failureCount = 0;
  let timer;

  return {
    schedule(maxDelayMs = MAX_RETRY_DELAY_MS) {
      const delayMs = Math.min(maxDelayMs, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
      failureCount += 1;
      clearTimeout(timer);
      timer = setTimeout(retry, delayMs * (0.5 + getRandom() / 2));
    },
    reset() {
      failureCount = 0;
      clearTimeout(timer);
    },
  };
}
