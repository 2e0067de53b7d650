import { useSyncExternalStore } from 'react';

import { useAccount } from './useAccount';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToTimer(onTick) {
  const timer = setInterval(onTick, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the current time, and renders again on a new day, when "tomorrow" becomes "today". */
export function useDailyNow() {
  const { getNow } = useAccount();
  useSyncExternalStore(subscribeToTimer, () => getNow().toDateString());
  return getNow();
}
