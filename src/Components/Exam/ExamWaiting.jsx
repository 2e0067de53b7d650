import { useNavigation } from '@react-navigation/native';

import { Button } from '@/Components/Common/Button';
import { EmptyState } from '@/Components/Common/EmptyState';
import { Notice } from '@/Components/Common/Notice';
import { Screen } from '@/Components/Common/Screen';
import { ReminderPrompt } from '@/Components/Reminders/ReminderPrompt';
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
  const footer = (
    <>
      {startedAt && <ReminderPrompt />}
      <Button label="Done" onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen
      header={<AssignmentHeader assignment={assignment} />}
      footer={footer}
      onRefresh={onRefresh}
    >
      <ExamSyncNotice assignmentId={assignment.id} />
      <Notice tone="energy">
        {lateCount > 0 && `${formatCount(lateCount, 'answer')} reached us too late to count.`}
      </Notice>
      <EmptyState
        illustration="waiting"
        title={title}
        message={`${detail} Scores and explanations open ${formatDeadline(assignment.closesAt, now)}.`}
      />
    </Screen>
  );
}
