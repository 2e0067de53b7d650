import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';

import { useAccount } from '@/hooks/useAccount';
import { useExtendAssignment } from '@/hooks/useTeacherAssignments';
import { formatDeadline } from '@/utils/formatDeadlines';
import { showSuccessToast } from '@/utils/showToast';

import { DueDateSheet } from './DueDateSheet';
import { isLimitError, LimitSheet } from './LimitSheet';

export function ExtendAssignmentSheet({ assignment, onClose }) {
  const { getNow } = useAccount();
  const extendAssignment = useExtendAssignment();
  const isCheckIn = assignment.type === 'checkin';
  // A check-in's `dueAt` is 00:00 of the day after its own.
  const currentDueAt = subMinutes(assignment.dueAt, isCheckIn ? 1 : 0);

  function handleSuccess({ dueAt }) {
    showSuccessToast(`Now due ${formatDeadline(dueAt, getNow())}.`);
    onClose();
  }

  if (isLimitError(extendAssignment.error))
    return <LimitSheet code={extendAssignment.error.code} onClose={onClose} />;
  return (
    <DueDateSheet
      title="New due date"
      initialDueAt={addDays(max([currentDueAt, getNow()]), 1)}
      isDateOnly={isCheckIn}
      isLoading={extendAssignment.isPending}
      error={extendAssignment.error}
      onConfirm={(dueAt) =>
        extendAssignment.mutate(
          { assignmentId: assignment.id, dueAt },
          { onSuccess: handleSuccess },
        )
      }
      onClose={onClose}
    />
  );
}
