import { useAccount } from '@/hooks/useAccount';
import { useExtendAssignment } from '@/hooks/useTeacherAssignments';
import { getExtendedDueAt } from '@/utils/assignmentForm';
import { formatDeadline } from '@/utils/formatDeadlines';
import { showSuccessToast } from '@/utils/showToast';

import { DueDateSheet } from './DueDateSheet';
import { isLimitError, LimitSheet } from './LimitSheet';

export function ExtendAssignmentSheet({ assignment, onClose }) {
  const { getNow } = useAccount();
  const extendAssignment = useExtendAssignment();

  function handleSuccess({ dueAt }) {
    showSuccessToast(`Now due ${formatDeadline(dueAt, getNow())}.`);
    onClose();
  }

  if (isLimitError(extendAssignment.error))
    return <LimitSheet code={extendAssignment.error.code} onClose={onClose} />;
  return (
    <DueDateSheet
      title="New due date"
      initialDueAt={getExtendedDueAt(assignment, getNow())}
      isDateOnly={assignment.type === 'checkin'}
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
