import { useRef } from 'react';

import { useAdapters } from './useAdapters';

export const DOUBLE_TAP_WINDOW_MS = 300;

/**
 * Returns `acceptTap`, which is false within 300 ms of the last accepted tap. Controls that replace
 * each other share one guard, so the second tap of a double tap never lands on the new control.
 */
export function useDoubleTapGuard() {
  const { clock } = useAdapters();
  const lastTapTimeRef = useRef(0);
  return function acceptTap() {
    const time = clock.getNow().getTime();
    if (Math.abs(time - lastTapTimeRef.current) < DOUBLE_TAP_WINDOW_MS) return false;
    lastTapTimeRef.current = time;
    return true;
  };
}
