import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Badge } from '@/Components/Common/Badge';
import { Button } from '@/Components/Common/Button';
import { Card } from '@/Components/Common/Card';
import { Notice } from '@/Components/Common/Notice';
import { Sheet } from '@/Components/Common/Sheet';
import { Row } from '@/Components/Common/Stack';
import { formatSchedule, isOpenExam } from '@/Components/Teacher/assignmentText';
import { CompletionBar, formatHandedIn } from '@/Components/Teacher/CompletionBar';
import { useIsOnline } from '@/hooks/useAccount';
import { useDailyNow } from '@/hooks/useDailyNow';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/tokens';

import { NameBadges } from './NameBadges';

const INITIAL_NAME_COUNT = 30;

function NotStartedSheet({ students, onClose }) {
  return (
    <Sheet title="Not started" onClose={onClose}>
      <NameBadges students={students} initialCount={INITIAL_NAME_COUNT} />
      {students.length === 0 && <AppText color="textMuted">Everyone has started now.</AppText>}
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

function formatUnfinished({ assignment, completion: { inProgress, submitted, total } }) {
  if (submitted === total) return 'Everyone has handed in';
  if (assignment.state !== 'closed') return `${inProgress} in progress`;
  return inProgress > 0 ? `${inProgress} unfinished` : '';
}

/** @param props.query the result of `useInsights`, with data */
export function CompletionCard({ query }) {
  const now = useDailyNow();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { assignment, completion, averagePercent, students } = query.data;
  const isLive = isOnline && !query.error && assignment.state === 'published';
  const schedule = formatSchedule(assignment, now);
  if (completion.total === 0) return <Notice icon="calendar">{schedule}</Notice>;
  return (
    <Card style={styles.card}>
      <Row gap="xs" wraps style={styles.spread}>
        <AppText variant="heading">{formatHandedIn(completion)}</AppText>
        {isLive && <Badge tone="success" label="Live" />}
      </Row>
      <Row gap="xs" wraps style={styles.spread}>
        <AppText variant="secondary" color="textMuted">
          {schedule}
        </AppText>
        {averagePercent !== null && (
          <AppText variant="label">{`Average ${averagePercent}%`}</AppText>
        )}
      </Row>
      {isOpenExam(assignment) && (
        <AppText variant="secondary" color="textMuted">
          Students see their results when it closes.
        </AppText>
      )}
      <CompletionBar completion={completion} style={styles.bar} />
      <Row gap="xs" wraps style={[styles.spread, styles.counts]}>
        <AppText variant="secondary" color="textMuted">
          {formatUnfinished(query.data)}
        </AppText>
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
  card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  spread: { justifyContent: 'space-between' },
  bar: { height: 12, marginTop: SPACING.sm },
  counts: { minHeight: MIN_TARGET_SIZE, alignContent: 'center' },
});
