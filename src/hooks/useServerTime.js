import { useEffect, useState } from 'react';

import { useAccount } from './useAccount';

const MS_PER_SECOND = 1000;
const COUNTDOWN_TICK_MS = 250;
const NOW_TICK_MS = 15_000;

/** Returns `select(now)` by the server's clock, and re-renders when a tick finds it changed. */
function useTimeValue(select, tickMs) {
  const { getNow } = useAccount();
  const [, setTickValue] = useState(null);
  useEffect(() => {
    const timer = setInterval(() => setTickValue(select(getNow())), tickMs);
    return () => clearInterval(timer);
  }, [select, getNow, tickMs]);
  return select(getNow());
}

const selectNow = (now) => now;

/** For due dates, which need not be exact to the second. */
export function useNow() {
  return useTimeValue(selectNow, NOW_TICK_MS);
}

export function useRemainingSeconds(instant) {
  return useTimeValue(
    (now) => Math.max(0, Math.ceil((Date.parse(instant) - now) / MS_PER_SECOND)),
    COUNTDOWN_TICK_MS,
  );
}

export function useHasPassed(instant) {
  return useTimeValue((now) => Date.parse(instant) <= now, COUNTDOWN_TICK_MS);
}
