import { Badge } from '@/Components/Common/Badge';
import { ListCard } from '@/Components/Common/ListCard';
import { SectionHeader } from '@/Components/Common/SectionHeader';
import { StatTiles } from '@/Components/Progress/StatTiles';
import { SyncNotice } from '@/Components/Progress/SyncNotice';
import { groupBy } from '@/utils/groupBy';

import { CompletionHeading } from './CompletionHeading';
import { CompletionScreen } from './CompletionScreen';

/** `extraStat` holds the props of a `StatTile` that replaces the points. */
export function SessionSummary({
  heading = 'Session complete',
  title,
  results,
  extraStat,
  onDone,
}) {
  const correctCount = results.filter(({ correct }) => correct).length;
  const points = results.reduce((sum, { effects }) => sum + effects.points, 0);
  const misconceptions = groupBy(
    results.filter(({ correct }) => !correct),
    ({ misconception }) => misconception.label,
  );

  return (
    <CompletionScreen offersReminders={results.length > 0} onDone={onDone}>
      <CompletionHeading illustration="success" title={heading} message={title} />
      <StatTiles
        stats={[
          { tone: 'info', value: results.length, label: 'answered' },
          { tone: 'success', value: correctCount, label: 'correct' },
          { tone: 'energy', value: points, label: 'points', ...extraStat },
        ]}
      />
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
    </CompletionScreen>
  );
}
