import { MAX_QUESTION_LEVEL, STREAK_TO_LEVEL_UP } from '@secantly/domain/rules/levels.js';

import { AppText } from '@/Components/Common/AppText';
import { Column, Row } from '@/Components/Common/Stack';
import { LevelBadge } from '@/Components/Progress/LevelBadge';
import { StreakDots } from '@/Components/Progress/StreakDots';
import { isMastered } from '@/utils/conceptSummaries';

import { ExpandableCard } from './ExpandableCard';

function renderConcept(concept) {
  return (
    <Row key={concept.conceptId} gap="sm">
      <Column isFlexible>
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
      renderItem={renderConcept}
    />
  );
}
