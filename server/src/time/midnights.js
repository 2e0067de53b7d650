import { TZDate } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';

import { getLocalDate, shiftLocalDate } from './localDates.js';

/** Constructing a TZDate is slow, and a parent's week needs eight midnights. */
const dayStarts = new LRUCache({
  max: 10_000,
  memoMethod(key, staleValue, { context: { localDate, timeZone } }) {
    const [year, month, day] = localDate.split('-').map(Number);
    return new Date(new TZDate(year, month - 1, day, timeZone).getTime()).toISOString();
  },
});

/** Returns the instant at which `localDate` starts in `timeZone`. */
export function getDayStart(localDate, timeZone) {
  return dayStarts.memo(`${timeZone} ${localDate}`, { context: { localDate, timeZone } });
}

export function getDayEnd(localDate, timeZone) {
  return getDayStart(shiftLocalDate(localDate, 1), timeZone);
}

/** Returns the first midnight in `timeZone` at or after `instant`. */
export function roundUpToMidnight(instant, timeZone) {
  return getDayEnd(getLocalDate(new Date(instant).getTime() - 1, timeZone), timeZone);
}
