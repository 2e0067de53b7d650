import { MAX_QUESTION_LEVEL, STREAK_TO_LEVEL_UP } from '@secantly/domain/rules/levels.js';

import { AppText } from '@/Components/Common/AppText';
import { Column, Row } from '@/Components/Common/Stack';
import { LevelBadge } from '@/Components/Progress/LevelBadge';
import { StreakDots } from '@/Components/Progress/StreakDots';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { isMastered } from '@/utils/conceptSummaries';

import { ExpandableCard } from './ExpandableCard';

function ConceptRow({ concept }) {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="sm" wraps={isLargeText}>
      <Column isFlexible={!isLargeText} style={isLargeText && { width: '100%' }}>
        <AppText>{concept.title}</AppText>
      </Column>
      {!isMastered(concept) && <StreakDots count={concept.streak} />}
      <LevelBadge level={concept.level} />
    </Row>
  );
}

export function RecentConceptsCard({ concepts }) {
  return (
    <ExpandableCard
      title="Practising now"
      description={`Dots are right answers in a row. ${STREAK_TO_LEVEL_UP} earn the next level, and after L${MAX_QUESTION_LEVEL} a concept is mastered.`}
      items={concepts}
      renderItem={(concept) => <ConceptRow key={concept.conceptId} concept={concept} />}
    />
  );
}
