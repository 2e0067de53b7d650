import { useIsFocused } from '@react-navigation/native';
import { getConceptProgress } from '@secantly/domain/rules/levels.js';
import { memo, useState } from 'react';

import { EmptyState } from '@/Components/Common/EmptyState';
import { QueryState } from '@/Components/Common/LoadState';
import { Screen } from '@/Components/Common/Screen';
import { formatLevel } from '@/Components/Progress/LevelBadge';
import { StreakDots } from '@/Components/Progress/StreakDots';
import { OutOfEnergySheet } from '@/Components/Quiz/OutOfEnergySheet';
import { QuizHeader } from '@/Components/Quiz/QuizHeader';
import { QuizPlayer } from '@/Components/Quiz/QuizPlayer';
import { useChapterContent } from '@/hooks/useChapters';
import { useConcepts } from '@/hooks/useConcepts';
import { usePracticeSession } from '@/hooks/usePracticeSession';
import { useProgress } from '@/hooks/useProgress';
import { useCurrentUser } from '@/hooks/useSession';
import { isMastered, listChapters } from '@/utils/conceptSummaries';

const ConceptHeader = memo(function ConceptHeader({ concept, onClose }) {
  const level = useProgress(({ progress }) => getConceptProgress(progress, concept.id).level);
  const streak = useProgress(({ progress }) => getConceptProgress(progress, concept.id).streak);
  return (
    <QuizHeader title={concept.title} status={formatLevel(level)} onClose={onClose}>
      {!isMastered({ level }) && <StreakDots count={streak} />}
    </QuizHeader>
  );
});

function PracticeSession({ concept, questions, misconceptions }) {
  const session = usePracticeSession({ conceptId: concept.id, questions, misconceptions });
  const [isSheetDismissed, setIsSheetDismissed] = useState(false);
  const showsEnergySheet = useIsFocused() && !session.question && !isSheetDismissed;
  return (
    <>
      <QuizPlayer
        title={concept.title}
        session={session}
        renderHeader={(onClose) => <ConceptHeader concept={concept} onClose={onClose} />}
      />
      {showsEnergySheet && <OutOfEnergySheet onClose={() => setIsSheetDismissed(true)} />}
    </>
  );
}

/**
 * Opened from a list of the course's concepts, so that list is in the query cache. It keeps that
 * course even if another device changes the student's.
 */
export function QuizScreen({ navigation, route }) {
  const [curriculum] = useState(useCurrentUser().curriculum);
  const { data: concepts } = useConcepts(curriculum);
  const concept = concepts.find(({ id }) => id === route.params.conceptId);
  const contentQuery = useChapterContent(
    listChapters(concepts).find(({ id }) => id === concept.chapterId),
  );
  const questions = contentQuery.data?.questions.filter(
    ({ conceptId }) => conceptId === concept.id,
  );

  if (questions?.length > 0) {
    return (
      <PracticeSession
        concept={concept}
        questions={questions}
        misconceptions={contentQuery.data.misconceptions}
      />
    );
  }
  return (
    <Screen header={<ConceptHeader concept={concept} onClose={navigation.goBack} />}>
      <QueryState query={contentQuery}>
        {() => (
          <EmptyState
            illustration="waiting"
            title="No questions here yet"
            message="They appear as soon as a teacher has approved them."
            actionLabel="Choose another concept"
            onAction={navigation.goBack}
          />
        )}
      </QueryState>
    </Screen>
  );
}
