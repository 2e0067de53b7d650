import { memo } from 'react';

import { AppText } from '@/Components/Common/AppText';
import { Avatar } from '@/Components/Common/Avatar';
import { Badge } from '@/Components/Common/Badge';
import { ListCard } from '@/Components/Common/ListCard';
import { useDailyNow } from '@/hooks/useDailyNow';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatRelativeDay } from '@/utils/formatDates';

export function formatLastActivity({ lastActiveAt }, now) {
  return lastActiveAt ? `Active ${formatRelativeDay(lastActiveAt, now)}` : 'Not active yet';
}

/** Memoised, so that a poll renders only the students who have changed. */
export const RosterCard = memo(function RosterCard({ student, onSelect }) {
  const isLargeText = useIsLargeText();
  const now = useDailyNow();
  const { name, masteredCount, practicedCount, extraTimePercent } = student;
  return (
    <ListCard
      leading={!isLargeText && <Avatar name={name} />}
      title={name}
      subtitle={formatLastActivity(student, now)}
      trailing={
        extraTimePercent > 0 ? (
          <Badge tone="info" icon="timer-outline" label={`+${extraTimePercent}%`} />
        ) : undefined
      }
      onPress={() => onSelect(student)}
    >
      {practicedCount > 0 && (
        <AppText variant="label">{`${masteredCount} mastered · ${practicedCount} practised`}</AppText>
      )}
    </ListCard>
  );
});
