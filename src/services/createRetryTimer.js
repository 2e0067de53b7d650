const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Schedules `retry` with exponential backoff and jitter. At most one retry is pending. The delay
 * doubles per retry, not per `schedule` call, so a burst of failed requests does not lengthen it.
 */
export function createRetryTimer(retry, getRandom) {
  let retryCount = 0;
  let timer;

  function runRetry() {
    retryCount += 1;
    retry();
  }

  return {
    schedule(maxDelayMs = MAX_RETRY_DELAY_MS) {
      const delayMs = Math.min(maxDelayMs, FIRST_RETRY_DELAY_MS * 2 ** retryCount);
      clearTimeout(timer);
      timer = setTimeout(runRetry, delayMs * (0.5 + getRandom() / 2));
    },
    reset() {
      retryCount = 0;
      clearTimeout(timer);
    },
  };
}
