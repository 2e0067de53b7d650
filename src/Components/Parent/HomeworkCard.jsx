import { isAfter } from 'date-fns/isAfter';
import { parseISO } from 'date-fns/parseISO';

import { ListCard } from '@/Components/Common/ListCard';
import { formatDeadline } from '@/utils/formatDeadlines';
import { isSubmitted, listToDo } from '@/utils/studentWork';

function summarizeAssignments(assignments, now) {
  if (assignments.length === 0) return 'Nothing due this week';
  const toDo = listToDo(assignments, now);
  const submittedCount = assignments.filter(isSubmitted).length;
  const counts = [
    [submittedCount, 'handed in'],
    [toDo.length, 'to do'],
    [assignments.length - submittedCount - toDo.length, 'not finished'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, label]) => `${count} ${label}`)
    .join(' · ');
  return toDo.length > 0 ? `${counts}\nNext due ${formatDeadline(toDo[0].dueAt, now)}` : counts;
}

/** Counts the work that is due from the date `weekStart` on. `onPress` opens all of it. */
export function HomeworkCard({ assignments, weekStart, now, onPress }) {
  const isEmpty = assignments.length === 0;
  const currentAssignments = assignments.filter(({ dueAt }) => isAfter(dueAt, parseISO(weekStart)));
  return (
    <ListCard
      icon="document-text"
      tone="info"
      title="Homework"
      subtitle={
        isEmpty ? 'Nothing has been set yet' : summarizeAssignments(currentAssignments, now)
      }
      onPress={isEmpty ? undefined : onPress}
    />
  );
}
