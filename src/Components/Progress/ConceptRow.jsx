import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { PressableArea } from '@/Components/Common/PressableArea';
import { Row } from '@/Components/Common/Stack';
import { SPACING } from '@/theme/tokens';
import { isMastered } from '@/utils/conceptSummaries';

import { LevelBadge } from './LevelBadge';
import { LevelBars } from './LevelBars';

export function ConceptRow({ concept, onPress }) {
  return (
    <PressableArea onPress={onPress} style={styles.row}>
      <Row gap="sm">
        <AppText style={styles.title}>{concept.title}</AppText>
        {!isMastered(concept) && <LevelBars level={concept.level} />}
        <LevelBadge level={concept.level} />
      </Row>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  title: { flex: 1 },
});
