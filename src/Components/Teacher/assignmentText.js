import { format } from 'date-fns/format';
import { subMinutes } from 'date-fns/subMinutes';

import { ASSIGNMENT_TYPE_APPEARANCES } from '@/constants/assignmentTypes';
import { formatRelativeDay } from '@/utils/formatDates';
import { formatCount } from '@/utils/formatText';

const FOLLOW_UP_APPEARANCE = { label: 'Follow-up', icon: 'locate', tone: 'success' };

export function getAssignmentAppearance({ type, isFollowUp }) {
  return isFollowUp ? FOLLOW_UP_APPEARANCE : ASSIGNMENT_TYPE_APPEARANCES[type];
}

export function formatAssignmentCaption(assignment) {
  return `${assignment.className} · ${getAssignmentAppearance(assignment).label}`;
}

/** Returns "on Friday at 20:00". Midnight belongs to the day that it ends. */
export function formatDayAndTime(instant, now) {
  const time = format(instant, 'HH:mm');
  return time === '00:00'
    ? `${formatRelativeDay(subMinutes(instant, 1), now)} at midnight`
    : `${formatRelativeDay(instant, now)} at ${time}`;
}

export function formatSchedule({ state, opensAt, dueAt, closesAt }, now) {
  if (state === 'scheduled') return `Opens ${formatRelativeDay(opensAt, now)}`;
  if (state === 'closed') return `Closed ${formatDayAndTime(closesAt, now)}`;
  return `Due ${formatDayAndTime(dueAt, now)}`;
}

export function formatPublishedMessage({ className, questionCount, repeatedQuestionCount }) {
  const message = `Published ${formatCount(questionCount, 'question')} to ${className}.`;
  return repeatedQuestionCount > 0
    ? `${message} The class has had ${repeatedQuestionCount} of them before.`
    : message;
}
