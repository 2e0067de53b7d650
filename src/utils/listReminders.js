import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import { formatDeadline } from './formatDeadlines';
import { isExamRunning, isToDo } from './studentWork';

/** iOS keeps 64 scheduled notifications for an app. */
export const MAX_REMINDER_COUNT = 60;

const EVENING_TIME = { hours: 18, minutes: 0, seconds: 0, milliseconds: 0 };
const EVENING_LEAD_HOURS = 3;
const FINAL_LEAD_HOURS = 1;
const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 7;

function getEveningTime(latestStart) {
  const latestTime = subHours(latestStart, EVENING_LEAD_HOURS);
  const evening = set(latestTime, EVENING_TIME);
  return evening <= latestTime ? evening : subDays(evening, 1);
}

const isQuietTime = (time) =>
  time.getHours() >= QUIET_START_HOUR || time.getHours() < QUIET_END_HOUR;

/** An exam's reminders count back from the last moment that leaves its whole time limit. */
function listAssignmentReminders({ id, title, className, dueAt, timeLimitMin }) {
  const latestStart = subMinutes(dueAt, timeLimitMin ?? 0);
  const timesByName = {
    evening: getEveningTime(latestStart),
    final: subHours(latestStart, FINAL_LEAD_HOURS),
  };
  return Object.entries(timesByName).map(([name, time]) => ({
    id: `${id}/${name}`,
    title,
    body: `Due ${formatDeadline(dueAt, time)} · ${className}`,
    time,
  }));
}

/**
 * Returns the future reminders for unfinished `assignments`, earliest first: one at 18:00 before
 * each is due, and one with an hour left unless that falls at night.
 * @param {Date} now by the server's clock
 * @param {number} clockOffsetMs the server's time minus the device's, whose clock fires reminders
 * @returns {import('@/adapters/devicePush').Reminder[]}
 */
export function listReminders(assignments, now, clockOffsetMs) {
  return assignments
    .filter((assignment) => isToDo(assignment, now) && !isExamRunning(assignment, now))
    .flatMap(listAssignmentReminders)
    .filter(({ time }) => time > now && !isQuietTime(time))
    .sort((first, second) => first.time - second.time)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ time, ...fields }) => ({
      ...fields,
      at: new Date(time - clockOffsetMs).toISOString(),
    }));
}
