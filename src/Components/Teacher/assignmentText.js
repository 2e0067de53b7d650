import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { ASSIGNMENT_TYPES } from '@/constants/assignmentTypes';
import { formatRelativeDay } from '@/utils/formatDates';
import { formatDeadline } from '@/utils/formatDeadlines';
import { formatCount } from '@/utils/formatText';

const FOLLOW_UP_APPEARANCE = { label: 'Follow-up', icon: 'locate', tone: 'energy' };

export const hasResults = ({ state }) => state === 'published' || state === 'closed';
export const isOpenExam = ({ type, state }) => type === 'exam' && state !== 'closed';

export function getAssignmentAppearance({ type, isFollowUp }) {
  return isFollowUp ? FOLLOW_UP_APPEARANCE : ASSIGNMENT_TYPES[type];
}

export function formatAssignmentCaption(assignment) {
  return `${assignment.className} · ${getAssignmentAppearance(assignment).label}`;
}

export function formatSchedule({ state, opensAt, dueAt, closesAt }, now) {
  if (state === 'scheduled') return `Opens ${formatRelativeDay(opensAt, now)}`;
  if (state === 'closed') return `Closed ${formatDeadline(closesAt, now)}`;
  return `Due ${formatDeadline(dueAt, now)}`;
}

export function formatContents({ state, questionCount, timeLimitMin, repeat }) {
  return [
    formatCount(questionCount, 'question'),
    timeLimitMin && `${timeLimitMin} min`,
    repeat && state !== 'closed' && `Repeats until ${format(parseISO(repeat.until), 'd MMM')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Describes a StudentResult. Its `correct` excludes late answers. */
export function formatStudentProgress(
  { state, answered, correct, lateCount, scorePercent },
  { state: assignmentState, questionCount },
) {
  if (state === 'not_started') return 'Not started';
  if (state === 'submitted' && scorePercent === null && lateCount > 0)
    return 'Handed in late · not scored';
  const progress =
    state === 'submitted'
      ? `${correct} of ${questionCount} correct`
      : `${assignmentState === 'closed' ? 'Unfinished' : 'In progress'} · ${answered} of ${questionCount} answered`;
  return lateCount > 0 ? `${progress} · ${lateCount} late, not scored` : progress;
}

export function formatPublishedMessage({ className, questionCount, repeatedQuestionCount }) {
  const message = `Published ${formatCount(questionCount, 'question')} to ${className}.`;
  return repeatedQuestionCount > 0
    ? `${message} The class has had ${repeatedQuestionCount} of them before.`
    : message;
}
