import { Notice } from '@/Components/Common/Notice';
import { useReminders } from '@/hooks/useReminders';
import { useNow } from '@/hooks/useServerTime';
import { useStudentAssignments } from '@/hooks/useStudentAssignments';
import { formatDeadline } from '@/utils/formatDeadlines';
import { isToDo } from '@/utils/studentWork';

const REMINDER_WINDOW_MS = 86_400_000;

/** For a student without notifications, names the work that is due within a day. */
export function InAppReminder() {
  const now = useNow();
  const { data: assignments = [] } = useStudentAssignments();
  const isEnabled = useReminders(({ preference }) => preference === 'in_app');
  const [first, ...others] = assignments.filter(
    (item) => isToDo(item, now) && Date.parse(item.dueAt) - now <= REMINDER_WINDOW_MS,
  );
  if (!isEnabled || !first) return null;
  const suffix = others.length > 0 ? `, and ${others.length} more within a day` : '';
  return (
    <Notice tone="energy" icon="alarm">
      {`Reminder: “${first.title}” is due ${formatDeadline(first.dueAt, now)}${suffix}.`}
    </Notice>
  );
}
