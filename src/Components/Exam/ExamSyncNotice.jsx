import { Notice } from '@/Components/Common/Notice';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProgress } from '@/hooks/useProgress';
import { formatCount } from '@/utils/formatText';

/** Warns while an exam's answers cannot be sent, since they count only once the server has them. */
export function ExamSyncNotice({ assignmentId }) {
  const unsentCount = useProgress(({ entries, syncError }) => {
    const attempts = syncError ? entries.map(({ attempt }) => attempt) : [];
    const examAttempts = attempts.filter((attempt) => attempt.assignmentId === assignmentId);
    return new Set(examAttempts.map(({ questionId }) => questionId)).size;
  });
  const advice = useIsLargeText() ? '' : ' Check your connection.';
  return (
    <Notice tone="energy" icon="cloud-offline-outline">
      {unsentCount > 0 && `${formatCount(unsentCount, 'answer')} not sent yet.${advice}`}
    </Notice>
  );
}
