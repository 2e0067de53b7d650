import { TZDate } from '@date-fns/tz';

import { getLocalDate, shiftLocalDate } from './localDates.js';

/** Returns the instant at which `localDate` starts in `timeZone`. */
export function getDayStart(localDate, timeZone) {
  const [year, month, day] = localDate.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, timeZone).getTime()).toISOString();
}

export function getDayEnd(localDate, timeZone) {
  return getDayStart(shiftLocalDate(localDate, 1), timeZone);
}

/** Returns the first midnight in `timeZone` at or after `instant`. */
export function roundUpToMidnight(instant, timeZone) {
  return getDayEnd(getLocalDate(new Date(instant).getTime() - 1, timeZone), timeZone);
}
