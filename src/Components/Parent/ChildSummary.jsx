import { format } from 'date-fns/format';

import { AppText } from '@/Components/Common/AppText';
import { EmptyState } from '@/Components/Common/EmptyState';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { StatTiles } from '@/Components/Progress/StatTiles';
import { useAccount } from '@/hooks/useAccount';
import { formatRelativeDay } from '@/utils/formatDates';

import { HomeworkCard } from './HomeworkCard';
import { OpenMistakesCard } from './OpenMistakesCard';
import { RecentConceptsCard } from './RecentConceptsCard';
import { WeekChart } from './WeekChart';

function createStat(value, noun, tone) {
  return { value, label: value === 1 ? noun : `${noun}s`, tone };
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
          <StatTiles
            stats={[
              createStat(week.minutes, 'minute', 'info'),
              createStat(week.levelUpCount, 'level-up', 'success'),
              createStat(progress.openMistakeCount, 'open mistake', 'primary'),
            ]}
          />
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
