import { RETRIES_TO_CLEAR } from '@secantly/domain/rules/mistakes.js';

import { StreakDots } from '@/Components/Progress/StreakDots';
import { QuizHeader } from '@/Components/Quiz/QuizHeader';
import { QuizPlayer } from '@/Components/Quiz/QuizPlayer';
import { useConceptTitles } from '@/hooks/useConcepts';
import { useProgress } from '@/hooks/useProgress';
import { useRetrySession } from '@/hooks/useRetrySession';

function RetryHeader({ question, onClose }) {
  const getConceptTitle = useConceptTitles();
  const correctRetries = useProgress(
    ({ progress }) =>
      progress.mistakes.find(({ questionId }) => questionId === question.id)?.correctRetries ??
      RETRIES_TO_CLEAR,
  );
  return (
    <QuizHeader
      title={getConceptTitle(question.conceptId)}
      status={`Retry ${correctRetries}/${RETRIES_TO_CLEAR}`}
      onClose={onClose}
    >
      <StreakDots name="Correct retries" count={correctRetries} />
    </QuizHeader>
  );
}

export function RetryScreen({ route }) {
  const session = useRetrySession(route.params.questionIds);
  const clearedCount = session.results.filter(({ effects }) => effects.isMistakeCleared).length;
  return (
    <QuizPlayer
      title="Mistake retries"
      session={session}
      renderHeader={(onClose) => <RetryHeader question={session.question} onClose={onClose} />}
      summaryProps={{ extraStat: { value: clearedCount, label: 'cleared' } }}
    />
  );
}
