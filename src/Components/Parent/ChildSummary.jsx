import { format } from 'date-fns/format';

import { AppText } from '@/Components/Common/AppText';
import { EmptyState } from '@/Components/Common/EmptyState';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { Row } from '@/Components/Common/Stack';
import { StatTile } from '@/Components/Common/StatTile';
import { useAccount } from '@/hooks/useAccount';
import { formatRelativeDay } from '@/utils/formatDates';

import { HomeworkCard } from './HomeworkCard';
import { OpenMistakesCard } from './OpenMistakesCard';
import { RecentConceptsCard } from './RecentConceptsCard';
import { WeekChart } from './WeekChart';

function CountTile({ count, noun, tone }) {
  return <StatTile value={count} label={count === 1 ? noun : `${noun}s`} tone={tone} />;
}

export function ChildSummary({ progress, onOpenHomework }) {
  const { displayName, lastPracticedAt, week, concepts, mistakes } = progress;
  const now = useAccount().getNow();
  return (
    <>
      <ScreenHeader title={`${displayName}’s week`}>
        {lastPracticedAt && (
          <AppText variant="secondary" color="textMuted">
            {`Last practised ${formatRelativeDay(lastPracticedAt, now)} at ${format(lastPracticedAt, 'HH:mm')}`}
          </AppText>
        )}
      </ScreenHeader>
      {lastPracticedAt ? (
        <>
          <Row gap="sm">
            <CountTile count={week.minutes} noun="minute" tone="info" />
            <CountTile count={week.levelUpCount} noun="level-up" tone="success" />
            <CountTile count={progress.openMistakeCount} noun="open mistake" tone="primary" />
          </Row>
          <WeekChart days={week.days} localDate={progress.localDate} />
        </>
      ) : (
        <EmptyState
          illustration="waiting"
          title="No practice yet"
          message="Levels and minutes will appear here after the first question."
        />
      )}
      {concepts.length > 0 && <RecentConceptsCard concepts={concepts} />}
      <HomeworkCard
        assignments={progress.assignments}
        weekStart={week.days[0].date}
        now={now}
        onPress={onOpenHomework}
      />
      {mistakes.length > 0 && <OpenMistakesCard mistakes={mistakes} now={now} />}
    </>
  );
}
