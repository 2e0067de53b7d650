import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Badge } from '@/Components/Common/Badge';
import { Button } from '@/Components/Common/Button';
import { Illustration } from '@/Components/Common/Illustration';
import { ListCard } from '@/Components/Common/ListCard';
import { Screen } from '@/Components/Common/Screen';
import { SectionHeader } from '@/Components/Common/SectionHeader';
import { Column, Row } from '@/Components/Common/Stack';
import { StatTile } from '@/Components/Common/StatTile';
import { SyncNotice } from '@/Components/Progress/SyncNotice';
import { SPACING } from '@/theme/tokens';
import { groupBy } from '@/utils/groupBy';

export function SessionSummary({ title, results, onDone }) {
  const countResults = (isCounted) => results.filter(isCounted).length;
  const points = results.reduce((sum, { effects }) => sum + effects.points, 0);
  const clearedCount = countResults(({ effects }) => effects.isMistakeCleared);
  const misconceptions = groupBy(
    results.filter(({ correct }) => !correct),
    ({ misconception }) => misconception.label,
  );

  return (
    <Screen footer={<Button label="Done" onPress={onDone} />}>
      <Column gap="lg" isCentered style={styles.hero}>
        <Illustration name="success" />
        <Column gap="xs">
          <AppText variant="title" role="heading" isCentered>
            Session complete
          </AppText>
          <AppText color="textMuted" isCentered>
            {title}
          </AppText>
        </Column>
      </Column>
      <Row gap="sm">
        <StatTile tone="info" value={results.length} label="answered" />
        <StatTile tone="success" value={countResults(({ correct }) => correct)} label="correct" />
        {clearedCount > 0 ? (
          <StatTile tone="energy" value={clearedCount} label="cleared" />
        ) : (
          <StatTile tone="energy" value={points} label="points" />
        )}
      </Row>
      <SyncNotice />
      {misconceptions.length > 0 && <SectionHeader title="Watch out for" />}
      {misconceptions.map(([label, misses]) => (
        <ListCard
          key={label}
          icon="bulb"
          tone="danger"
          title={label}
          trailing={misses.length > 1 && <Badge tone="danger" label={`${misses.length} times`} />}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACING.xxxl, paddingBottom: SPACING.md },
});
