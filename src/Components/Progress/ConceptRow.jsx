import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { PressableArea } from '@/Components/Common/PressableArea';
import { Row } from '@/Components/Common/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/theme/tokens';
import { isMastered } from '@/utils/conceptSummaries';

import { LevelBadge } from './LevelBadge';
import { LevelBars } from './LevelBars';

export function ConceptRow({ concept, onPress }) {
  const isLargeText = useIsLargeText();
  return (
    <PressableArea onPress={onPress} style={styles.row}>
      <Row gap="sm" wraps={isLargeText} style={styles.content}>
        <AppText style={isLargeText ? styles.wrappingTitle : styles.title}>{concept.title}</AppText>
        {!isLargeText && !isMastered(concept) && <LevelBars level={concept.level} />}
        <LevelBadge level={concept.level} />
      </Row>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  content: { rowGap: 0 },
  title: { flex: 1 },
  wrappingTitle: { flexGrow: 1, flexBasis: '70%' },
});
