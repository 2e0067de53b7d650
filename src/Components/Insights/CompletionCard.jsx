import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/Components/Common/Notice';
import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Card } from '@/Components/Common/Card';
import { Sheet } from '@/Components/Common/Sheet';
import { Row } from '@/Components/Common/Stack';
import { formatSchedule } from '@/Components/Teacher/assignmentText';
import { CompletionBar, formatHandedIn } from '@/Components/Teacher/CompletionBar';
import { useAccount } from '@/hooks/useAccount';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/tokens';

import { NameBadges } from './NameBadges';

function NotStartedSheet({ students, onClose }) {
  return (
    <Sheet title="Not started" onClose={onClose}>
      <NameBadges students={students} />
      {students.length === 0 && <AppText color="textMuted">Everyone has started now.</AppText>}
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

export function CompletionCard({ insights }) {
  const { getNow } = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { assignment, completion, averagePercent, students } = insights;
  const schedule = formatSchedule(assignment, getNow());
  if (completion.total === 0) return <Notice icon="calendar">{schedule}</Notice>;
  return (
    <Card style={styles.card}>
      <Row gap="xs" wraps style={styles.spread}>
        <AppText variant="heading">{formatHandedIn(completion)}</AppText>
        {averagePercent !== null && (
          <AppText variant="secondary" color="textMuted">{`Average ${averagePercent}%`}</AppText>
        )}
      </Row>
      <AppText variant="secondary" color="textMuted">
        {schedule}
      </AppText>
      <CompletionBar completion={completion} style={styles.bar} />
      <Row gap="xs" wraps style={[styles.spread, styles.counts]}>
        <AppText
          variant="secondary"
          color="textMuted"
        >{`${completion.inProgress} in progress`}</AppText>
        {completion.notStarted > 0 && (
          <Button
            label={`${completion.notStarted} not started`}
            variant="link"
            trailingIcon="chevron-forward"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {isSheetOpen && (
        <NotStartedSheet
          students={students.filter(({ state }) => state === 'not_started')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  spread: { justifyContent: 'space-between' },
  bar: { height: 12, marginTop: SPACING.md },
  counts: { minHeight: MIN_TARGET_SIZE, alignContent: 'center' },
});
