import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/Components/Common/Notice';
import { CompletionHeading } from '@/Components/Quiz/CompletionHeading';
import { CompletionScreen } from '@/Components/Quiz/CompletionScreen';
import { AssignmentHeader } from '@/Components/StudentWork/AssignmentHeader';
import { useNow } from '@/hooks/useServerTime';
import { formatDeadline } from '@/utils/formatDeadlines';
import { formatCount } from '@/utils/formatText';

import { ExamSyncNotice } from './ExamSyncNotice';

function describeEnding({
  submission: { startedAt, submittedAt, deadlineAt, answered },
  questionCount,
}) {
  if (!startedAt) return { title: 'This exam has ended', detail: 'It’s too late to start it.' };
  const detail = `You answered ${answered} of ${questionCount}.`;
  return submittedAt && Date.parse(submittedAt) < Date.parse(deadlineAt)
    ? { title: 'Exam submitted', detail }
    : { title: 'Time’s up', detail: `Your exam was submitted for you. ${detail}` };
}

/** Shown from the end of a student's exam until it closes for the whole class. */
export function ExamWaiting({ assignment, onRefresh }) {
  const navigation = useNavigation();
  const now = useNow();
  const { title, detail } = describeEnding(assignment);
  const { startedAt, lateCount } = assignment.submission;
  return (
    <CompletionScreen
      header={<AssignmentHeader assignment={assignment} />}
      offersReminders={Boolean(startedAt)}
      onDone={navigation.goBack}
      onRefresh={onRefresh}
    >
      <ExamSyncNotice assignmentId={assignment.id} />
      <Notice tone="energy">
        {lateCount > 0 && `${formatCount(lateCount, 'answer')} reached us too late to count.`}
      </Notice>
      <CompletionHeading
        fillsScreen
        illustration="waiting"
        title={title}
        message={`${detail} Scores and explanations open ${formatDeadline(assignment.closesAt, now)}.`}
      />
    </CompletionScreen>
  );
}
