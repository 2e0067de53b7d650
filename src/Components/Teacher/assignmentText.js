import { ASSIGNMENT_TYPES } from '@/constants/assignmentTypes';
import { formatRelativeDay } from '@/utils/formatDates';
import { formatDeadline } from '@/utils/formatDeadlines';
import { formatCount } from '@/utils/formatText';

const FOLLOW_UP_APPEARANCE = { label: 'Follow-up', icon: 'locate', tone: 'energy' };

export const hasResults = ({ state }) => state === 'published' || state === 'closed';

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

export function formatPublishedMessage({ className, questionCount, repeatedQuestionCount }) {
  const message = `Published ${formatCount(questionCount, 'question')} to ${className}.`;
  return repeatedQuestionCount > 0
    ? `${message} The class has had ${repeatedQuestionCount} of them before.`
    : message;
}
