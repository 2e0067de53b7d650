import { TZDate } from '@date-fns/tz';

import { getLocalDate } from './localDates.js';

/** Returns the instant at which the day `dayOffset` days after `localDate` starts in `timeZone`. */
export function getDayStart(localDate, timeZone, dayOffset = 0) {
  const [year, month, day] = localDate.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day + dayOffset, timeZone).getTime()).toISOString();
}

export function getDayEnd(localDate, timeZone) {
  return getDayStart(localDate, timeZone, 1);
}

/** Returns the first midnight in `timeZone` at or after `instant`. */
export function roundUpToMidnight(instant, timeZone) {
  return getDayEnd(getLocalDate(new Date(instant).getTime() - 1, timeZone), timeZone);
}
