import { tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';

const MS_PER_MINUTE = 60_000;

/** Constructing a DateTimeFormat is slow, and every attempt names a time zone. */
const timeZoneValidity = new LRUCache({
  max: 1000,
  memoMethod(timeZone) {
    try {
      return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
    } catch {
      return false;
    }
  },
});

/** Every zone's offset, and so its midnight, falls on a quarter of an hour. */
const QUARTER_HOUR_MS = 15 * MS_PER_MINUTE;

const localDates = new LRUCache({
  max: 10_000,
  memoMethod: (key, staleValue, { context: { time, timeZone } }) =>
    formatLocalTime(time, timeZone).slice(0, 10),
});

/** Returns what a clock in `timeZone` shows at `instant`, as `YYYY-MM-DD HH:mm`. */
export function formatLocalTime(instant, timeZone) {
  const date = new Date(instant);
  const offsetMs = tzOffset(timeZone, date) * MS_PER_MINUTE;
  return new Date(date.getTime() + offsetMs).toISOString().slice(0, 16).replace('T', ' ');
}

export function isTimeZone(timeZone) {
  return typeof timeZone === 'string' && timeZoneValidity.memo(timeZone);
}

/** Returns the date, as `YYYY-MM-DD`, that a clock in `timeZone` shows at `instant`. */
export function getLocalDate(instant, timeZone) {
  const time = new Date(instant).getTime();
  const key = `${timeZone} ${Math.floor(time / QUARTER_HOUR_MS)}`;
  return localDates.memo(key, { context: { time, timeZone } });
}

/** Returns the `YYYY-MM-DD` date that is `dayCount` days after `localDate`. */
export function shiftLocalDate(localDate, dayCount) {
  const date = new Date(localDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}
