import { createStore } from 'zustand/vanilla';

import { createRetryTimer } from './createRetryTimer';

/**
 * Tracks whether the server answers. Requests decide: a failed one counts as offline whatever the
 * phone reports, and `checkServer` is then retried until one succeeds.
 */
export function createConnectionMonitor({ network, random }, { checkServer, onReconnect }) {
  const store = createStore(() => ({ isOnline: true }));
  const probeServer = () => checkServer().catch(() => {});
  const retryTimer = createRetryTimer(probeServer, random.getRandom);
  let unsubscribe = null;

  function reportConnection(isOnline) {
    if (!unsubscribe) return;
    const wasOnline = store.getState().isOnline;
    store.setState({ isOnline });
    if (!isOnline) return retryTimer.schedule();
    retryTimer.reset();
    if (!wasOnline) onReconnect();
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
      retryTimer.reset();
    },
  };
}
