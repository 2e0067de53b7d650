import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

const NEAR_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Returns "today", "yesterday", "tomorrow", "on Tuesday" within a week, or "on 3 March". */
export function formatRelativeDay(date, now) {
  const dayCount = differenceInCalendarDays(date, now);
  return (
    NEAR_DAY_NAMES[dayCount] ?? `on ${format(date, Math.abs(dayCount) < 7 ? 'EEEE' : 'd MMMM')}`
  );
}

/** Returns "16:40" today, and "16:40 on 3 March" on another day. */
export function formatRecentTime(date, now) {
  const time = format(date, 'HH:mm');
  return differenceInCalendarDays(date, now) === 0
    ? time
    : `${time} ${formatRelativeDay(date, now)}`;
}
