import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatCount } from './formatText';

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** `formatRank(5000)` gives "5,000". */
export function formatRank(rank) {
  return String(rank).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `formatOrdinal(22)` gives "22nd". */
export function formatOrdinal(rank) {
  const isTeen = rank % 100 >= 11 && rank % 100 <= 13;
  return `${formatRank(rank)}${(!isTeen && ORDINAL_SUFFIXES[rank % 10]) || 'th'}`;
}

/** Returns the time until `resetsAt` in its largest whole unit. A cached board can be past it. */
export function formatTimeToReset(resetsAt, now) {
  const minutes = differenceInMinutes(resetsAt, now, { roundingMethod: 'ceil' });
  if (minutes <= 0) return 'Week ended';
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min left`;
  if (minutes < MINUTES_PER_DAY)
    return `${formatCount(Math.floor(minutes / MINUTES_PER_HOUR), 'hour')} left`;
  return `${formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day')} left`;
}
