import { ConfirmSheet } from '@/Components/Common/ConfirmSheet';
import { Notice } from '@/Components/Common/Notice';
import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { useSubmitExam } from '@/hooks/useStudentWork';
import { formatCount } from '@/utils/formatText';
import { listUnansweredQuestions } from '@/utils/studentWork';

export function SubmitExamSheet({ work, onClose }) {
  const submitExam = useSubmitExam(work.assignment.id);
  const unansweredCount = listUnansweredQuestions(work).length;
  return (
    <ConfirmSheet
      title="Submit your exam?"
      message="You can’t change your answers afterwards."
      confirmLabel="Yes, submit"
      variant="primary"
      isLoading={submitExam.isPending}
      onConfirm={submitExam.mutate}
      onClose={onClose}
    >
      <Notice tone="energy" icon="alert-circle">
        {unansweredCount > 0 && `You haven’t answered ${formatCount(unansweredCount, 'question')}.`}
      </Notice>
      <RequestErrorNotice error={submitExam.error} />
    </ConfirmSheet>
  );
}
