import { createStore } from 'zustand/vanilla';

import { createRetryTimer } from './createRetryTimer';

/** `onReconnect` sends requests, and one failure among them would call it again at once. */
export const MIN_RECONNECT_INTERVAL_MS = 3000;

/**
 * Tracks whether the server answers. Requests decide: a failed one counts as offline whatever the
 * phone reports, and `checkServer` is then retried until one succeeds.
 */
export function createConnectionMonitor({ network, random }, { checkServer, onReconnect }) {
  const store = createStore(() => ({ isOnline: true }));
  const probeServer = () => checkServer().catch(() => {});
  const retryTimer = createRetryTimer(probeServer, random.getRandom);
  let unsubscribe = null;
  let throttleTimer = null;
  let isReconnectPending = false;

  function notifyReconnect() {
    isReconnectPending = throttleTimer !== null;
    if (isReconnectPending) return;
    throttleTimer = setTimeout(() => {
      throttleTimer = null;
      if (isReconnectPending) notifyReconnect();
    }, MIN_RECONNECT_INTERVAL_MS);
    onReconnect();
  }

  function reportConnection(isOnline) {
    if (!unsubscribe) return;
    const wasOnline = store.getState().isOnline;
    store.setState({ isOnline });
    if (!isOnline) return retryTimer.schedule();
    retryTimer.reset();
    if (!wasOnline) notifyReconnect();
  }

  return {
    store,
    reportConnection,
    start() {
      unsubscribe = network.subscribe((isConnected) => {
        if (!isConnected) reportConnection(false);
        else if (!store.getState().isOnline) probeServer();
      });
    },
    stop() {
      unsubscribe?.();
      unsubscribe = null;
      clearTimeout(throttleTimer);
      retryTimer.reset();
    },
  };
}
