import { StyleSheet } from 'react-native';

import { ListCard } from '@/Components/Common/ListCard';
import { ProgressBar } from '@/Components/Common/ProgressBar';
import { getTopicAppearance } from '@/constants/topics';
import { SPACING, TONES } from '@/theme/tokens';

export function TopicCard({ topic, onPress }) {
  const { symbol, tone } = getTopicAppearance(topic.title);
  const subtitle = topic.isStarted
    ? `${topic.masteredCount} of ${topic.conceptCount} mastered`
    : 'Not started';
  return (
    <ListCard symbol={symbol} tone={tone} title={topic.title} subtitle={subtitle} onPress={onPress}>
      <ProgressBar
        parts={[{ share: topic.share, color: TONES[tone].foreground }]}
        style={styles.bar}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: SPACING.xs },
});
