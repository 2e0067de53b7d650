import { MAX_ATTEMPTS_PER_BATCH } from '@secantly/domain/rules/applyAttempt.js';

import { createRetryTimer } from './createRetryTimer';
import { fetchProgress, postAttempts } from './progressService';

/** An exam answer is scored only if the server receives it in time. */
const MAX_EXAM_RETRY_DELAY_MS = 5000;

/**
 * Sends the attempt queue and refreshes the snapshot, with one request in flight at a time.
 * @param {() => void} options.onSynced runs each time that the server has everything
 */
export function createProgressSync({
  apiClient,
  progressStore,
  attemptQueue,
  getRandom,
  onSynced,
}) {
  const retryTimer = createRetryTimer(syncProgress, getRandom);
  const hasQueuedAttempts = () => progressStore.getState().entries.length > 0;
  const hasQueuedExamAnswers = () =>
    progressStore.getState().entries.some(({ outcome }) => outcome === null);
  let activeSync = null;
  let isRefreshNeeded = false;
  let isStopped = false;

  async function sendBatch() {
    const { entries, progress, checkpoint, acceptSnapshot } = progressStore.getState();
    const batch = entries.slice(0, MAX_ATTEMPTS_PER_BATCH);
    const emptiesQueue = progress && batch.length === entries.length;
    await attemptQueue.waitForWrites();
    const response = await postAttempts(apiClient, {
      attempts: batch.map(({ attempt }) => attempt),
      energy: emptiesQueue
        ? { ...progress.energy, revision: checkpoint.snapshot.revision }
        : undefined,
    });
    if (!isStopped) await acceptSnapshot(response.progress, batch);
  }

  /** The snapshot is discarded if an attempt was queued meanwhile: its batch brings a newer one. */
  async function refreshSnapshot() {
    const snapshot = await fetchProgress(apiClient);
    if (!isStopped && !hasQueuedAttempts())
      await progressStore.getState().acceptSnapshot(snapshot, []);
  }

  async function runRequests() {
    try {
      while (!isStopped && (hasQueuedAttempts() || isRefreshNeeded)) {
        isRefreshNeeded = false;
        await (hasQueuedAttempts() ? sendBatch() : refreshSnapshot());
      }
      retryTimer.reset();
      progressStore.setState({ syncError: null });
      if (!isStopped) onSynced();
    } catch (syncError) {
      progressStore.setState({ syncError });
      if (!isStopped)
        retryTimer.schedule(hasQueuedExamAnswers() ? MAX_EXAM_RETRY_DELAY_MS : undefined);
    }
    activeSync = null;
  }

  /** Resolves when the server has every queued attempt or a request has failed. Never rejects. */
  function syncProgress() {
    if (isStopped) return Promise.resolve();
    isRefreshNeeded = true;
    activeSync ??= runRequests();
    return activeSync;
  }

  return {
    syncProgress,

    /** Resolves once the server has every queued attempt. Rejects with the request's error. */
    async flushAttemptQueue() {
      if (!hasQueuedAttempts()) return;
      await syncProgress();
      if (hasQueuedAttempts()) throw progressStore.getState().syncError;
    },

    stop() {
      isStopped = true;
      retryTimer.reset();
    },
  };
}
