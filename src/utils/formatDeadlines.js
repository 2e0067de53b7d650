import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { formatRelativeDay } from './formatDates';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const DAYS_PER_WEEK = 7;

/** A deadline at midnight belongs to the day that it ends. */
const getLastMoment = (instant) => new Date(Date.parse(instant) - 1);

export function countDaysLeft(instant, now) {
  return differenceInCalendarDays(getLastMoment(instant), now);
}

/** Returns "today at 16:00", "on Friday at midnight" or "on 3 March at 09:00". */
export function formatDeadline(instant, now) {
  const time = format(instant, 'HH:mm').replace('00:00', 'midnight');
  return `${formatRelativeDay(getLastMoment(instant), now)} at ${time}`;
}

/** Returns "Today", "Fri" within the next week, or "3 Mar". */
export function formatDeadlineDay(instant, now) {
  const dayCount = countDaysLeft(instant, now);
  if (dayCount === 0) return 'Today';
  return format(getLastMoment(instant), dayCount > 0 && dayCount < DAYS_PER_WEEK ? 'EEE' : 'd MMM');
}

/** Returns "29:59", or "1:05:00" from one hour. */
export function formatCountdown(totalSeconds) {
  const padNumber = (value) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const text = `${padNumber(minutes)}:${padNumber(totalSeconds % SECONDS_PER_MINUTE)}`;
  return hours > 0 ? `${hours}:${text}` : text;
}
