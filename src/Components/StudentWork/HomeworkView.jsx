import { useState } from 'react';

import { Badge } from '@/Components/Common/Badge';
import { Button } from '@/Components/Common/Button';
import { ProgressBar } from '@/Components/Common/ProgressBar';
import { NumberedQuizHeader } from '@/Components/Quiz/QuizHeader';
import { QuizPlayer } from '@/Components/Quiz/QuizPlayer';
import { ASSIGNMENT_TYPES } from '@/constants/assignmentTypes';
import { useHomeworkSession } from '@/hooks/useHomeworkSession';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useHasPassed } from '@/hooks/useServerTime';
import { formatCount } from '@/utils/formatText';
import { formatScore, listUnansweredQuestions } from '@/utils/studentWork';

import { AssignmentResults } from './AssignmentResults';

function HomeworkPlayer({ work, isClosed }) {
  const session = useHomeworkSession(work);
  const { assignment, questions } = work;
  const { label, tone } = ASSIGNMENT_TYPES[assignment.type];
  const typeBadge = !useIsLargeText() && <Badge tone={tone} label={label} />;
  const remainingCount = listUnansweredQuestions(work).length;
  const questionNumber = questions.findIndex(({ id }) => id === session.question?.id) + 1;
  const summaryProps =
    remainingCount > 0
      ? { heading: 'Saved for later', extraStat: { value: remainingCount, label: 'to go' } }
      : {
          heading: `${label} complete`,
          extraStat: { value: formatScore(assignment), label: 'score' },
        };

  const renderHeader = (onClose) => (
    <>
      <NumberedQuizHeader
        title={assignment.title}
        number={questionNumber}
        count={questions.length}
        action={isClosed ? <Badge tone="energy" label="Late" /> : typeBadge}
        onClose={onClose}
      />
      <ProgressBar parts={[{ share: 1 - remainingCount / questions.length, color: 'success' }]} />
    </>
  );
  return (
    <QuizPlayer
      title={assignment.title}
      session={session}
      renderHeader={renderHeader}
      summaryProps={summaryProps}
    />
  );
}

/** Opens homework or a check-in at its next question, or at its results when finished or closed. */
export function HomeworkView({ work, onRefresh }) {
  const remainingCount = listUnansweredQuestions(work).length;
  const isClosed = useHasPassed(work.assignment.closesAt);
  const [isPlaying, setIsPlaying] = useState(remainingCount > 0 && !isClosed);
  if (isPlaying) return <HomeworkPlayer work={work} isClosed={isClosed} />;

  const canFinish = remainingCount > 0;
  return (
    <AssignmentResults
      work={work}
      notice={
        canFinish &&
        isClosed &&
        'This has closed. You can still finish it, and your teacher will see those answers as late.'
      }
      footer={
        canFinish && (
          <Button
            label={`Answer ${formatCount(remainingCount, 'question')}`}
            onPress={() => setIsPlaying(true)}
          />
        )
      }
      onRefresh={onRefresh}
    />
  );
}
