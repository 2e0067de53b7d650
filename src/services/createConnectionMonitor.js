import { createStore } from 'zustand/vanilla';

import { REQUEST_TIMEOUT_MS } from './apiClient';
import { createRetryTimer } from './createRetryTimer';

/** `onReconnect` sends requests, and one failure among them would call it again at once. */
export const MIN_RECONNECT_INTERVAL_MS = 3000;

/** Longer than a request's timeout, so that the requests of a reconnection have all ended. */
export const RECOVERY_DELAY_MS = REQUEST_TIMEOUT_MS + 2000;

/**
 * Tracks whether the server answers. Requests decide: a failed one counts as offline whatever the
 * phone reports, and `checkServer` is then retried until one succeeds. `isReachable` and `onReconnect`
 * follow at once, but `isOnline` returns only after `RECOVERY_DELAY_MS` without a failure, or when
 * the phone has joined a network that works, so that the offline notice does not flicker.
 */
export function createConnectionMonitor({ network, random }, { checkServer, onReconnect }) {
  const store = createStore(() => ({ isOnline: true, isReachable: true }));
  const probeServer = () => checkServer().catch(() => {});
  const retryTimer = createRetryTimer(probeServer, random.getRandom);
  let unsubscribe = null;
  let recoveryTimer;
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

  function publishReachability() {
    clearTimeout(recoveryTimer);
    store.setState(({ isReachable }) => ({ isOnline: isReachable }));
  }

  function reportConnection(hasServerAnswered) {
    if (!unsubscribe) return;
    if (!hasServerAnswered) {
      clearTimeout(recoveryTimer);
      store.setState({ isOnline: false, isReachable: false });
      retryTimer.schedule();
    } else if (!store.getState().isReachable) {
      store.setState({ isReachable: true });
      retryTimer.reset();
      recoveryTimer = setTimeout(publishReachability, RECOVERY_DELAY_MS);
      notifyReconnect();
    }
  }

  return {
    store,
    reportConnection,
    start() {
      unsubscribe = network.subscribe((isConnected) => {
        if (!isConnected) reportConnection(false);
        else if (!store.getState().isOnline) probeServer().then(publishReachability);
      });
    },
    stop() {
      unsubscribe?.();
      unsubscribe = null;
      clearTimeout(throttleTimer);
      clearTimeout(recoveryTimer);
      retryTimer.reset();
    },
  };
}
