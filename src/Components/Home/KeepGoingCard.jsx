import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Card } from '@/Components/Common/Card';
import { PressableArea } from '@/Components/Common/PressableArea';
import { Column } from '@/Components/Common/Stack';
import { ConceptRow } from '@/Components/Progress/ConceptRow';
import { SPACING } from '@/theme/tokens';

export function KeepGoingCard({ chapter, onConceptPress }) {
  const continuePractice = () => onConceptPress(chapter.nextConcept);
  return (
    <Card borderColor="primary" style={styles.card}>
      <PressableArea onPress={continuePractice}>
        <AppText variant="caption" color="primaryText">
          Keep going
        </AppText>
        <AppText variant="heading">{chapter.title}</AppText>
      </PressableArea>
      <Column>
        {chapter.concepts.map((concept) => (
          <ConceptRow key={concept.id} concept={concept} onPress={() => onConceptPress(concept)} />
        ))}
      </Column>
      <Button label="Continue" trailingIcon="arrow-forward" onPress={continuePractice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
