import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { Column, Row } from '@/Components/Common/Stack';
import { ConceptRow } from '@/Components/Progress/ConceptRow';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/theme/tokens';
import { isMastered } from '@/utils/conceptSummaries';

import { DownloadButton } from './DownloadButton';

export function ChapterCard({ chapter, onConceptPress }) {
  const { concepts } = chapter;
  const isHigherLevel = concepts.every(({ curriculum }) => curriculum === 'AA_HL');
  const mastery = `${concepts.filter(isMastered).length} of ${concepts.length} mastered`;
  const isLargeText = useIsLargeText();
  const title = (
    <AppText variant={isLargeText ? 'subheading' : 'heading'} role="heading">
      {chapter.title}
    </AppText>
  );
  return (
    <Card style={styles.card}>
      {isLargeText && title}
      <Row gap="xs">
        <Column isFlexible>
          {!isLargeText && title}
          <AppText variant="secondary" color="textMuted">
            {isHigherLevel ? `Higher Level · ${mastery}` : mastery}
          </AppText>
        </Column>
        <DownloadButton chapter={chapter} />
      </Row>
      <Column>
        {concepts.map((concept) => (
          <ConceptRow key={concept.id} concept={concept} onPress={() => onConceptPress(concept)} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
});
