import { StyleSheet, useWindowDimensions } from 'react-native';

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
import { ReminderPrompt } from '@/Components/Reminders/ReminderPrompt';
import { SPACING } from '@/theme/tokens';
import { groupBy } from '@/utils/groupBy';

/** In a shorter window, the illustration would push the figures behind the footer. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 640;

/** `extraStat` holds the props of a `StatTile` that replaces the points. */
export function SessionSummary({
  heading = 'Session complete',
  title,
  results,
  extraStat,
  onDone,
}) {
  const { height: windowHeight } = useWindowDimensions();
  const correctCount = results.filter(({ correct }) => correct).length;
  const points = results.reduce((sum, { effects }) => sum + effects.points, 0);
  const misconceptions = groupBy(
    results.filter(({ correct }) => !correct),
    ({ misconception }) => misconception.label,
  );

  const footer = (
    <>
      {results.length > 0 && <ReminderPrompt />}
      <Button label="Done" onPress={onDone} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Column gap="lg" isCentered style={styles.hero}>
        {windowHeight >= MIN_ILLUSTRATED_WINDOW_HEIGHT && <Illustration name="success" />}
        <Column gap="xs">
          <AppText variant="title" role="heading" isCentered>
            {heading}
          </AppText>
          <AppText color="textMuted" isCentered>
            {title}
          </AppText>
        </Column>
      </Column>
      <Row gap="sm">
        <StatTile tone="info" value={results.length} label="answered" />
        <StatTile tone="success" value={correctCount} label="correct" />
        <StatTile tone="energy" {...(extraStat ?? { value: points, label: 'points' })} />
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
