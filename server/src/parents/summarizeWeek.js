import { getWeekStart } from '@secantly/domain/rules/points.js';

import { getLocalDate, shiftLocalDate } from '../time/localDates.js';
import { getDayEnd, getDayStart } from '../time/midnights.js';

const MS_PER_MINUTE = 60_000;
/** A question left open on the screen is not practice. */
const MAX_COUNTED_DURATION_MS = 5 * MS_PER_MINUTE;
const DAYS_PER_WEEK = 7;

/** Returns Monday to Sunday of the current week in `timeZone`. */
export function listWeekDays(now, timeZone) {
  const monday = getWeekStart(getLocalDate(now, timeZone));
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = shiftLocalDate(monday, index);
    return { date, startsAt: getDayStart(date, timeZone), endsAt: getDayEnd(date, timeZone) };
  });
}

function countMinutesBefore(attempts, instant) {
  const durationMs = attempts
    .filter(({ at }) => at < instant)
    .reduce((sum, attempt) => sum + Math.min(attempt.durationMs, MAX_COUNTED_DURATION_MS), 0);
  return Math.round(durationMs / MS_PER_MINUTE);
}

/** Rounds the running total instead of each day, so that the days add up to `minutes`. */
export function summarizeWeek(weekDays, attempts) {
  return {
    minutes: countMinutesBefore(attempts, weekDays.at(-1).endsAt),
    levelUpCount: attempts.filter(({ points }) => points > 0).length,
    days: weekDays.map(({ date, startsAt, endsAt }) => ({
      date,
      minutes: countMinutesBefore(attempts, endsAt) - countMinutesBefore(attempts, startsAt),
    })),
  };
}
