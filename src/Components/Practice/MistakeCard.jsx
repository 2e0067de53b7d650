import { RETRIES_TO_CLEAR } from '@secantly/domain/rules/mistakes.js';

import { AppText } from '@/Components/Common/AppText';
import { Badge } from '@/Components/Common/Badge';
import { ListCard } from '@/Components/Common/ListCard';
import { ProgressRing } from '@/Components/Progress/ProgressRing';
import { findMisconception } from '@/constants/misconceptions';
import { useAccount } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatRelativeDay } from '@/utils/formatDates';

/** The ring's text cannot scale, so large text gets a badge. */
function RetryCount({ count }) {
  const isLargeText = useIsLargeText();
  const countText = `${count}/${RETRIES_TO_CLEAR}`;
  if (isLargeText) return <Badge tone="success" label={`${countText} correct`} />;
  return (
    <ProgressRing
      share={count / RETRIES_TO_CLEAR}
      color="success"
      size={52}
      strokeWidth={6}
      label={`Correct retries ${count} of ${RETRIES_TO_CLEAR}`}
    >
      <AppText variant="label" allowFontScaling={false}>
        {countText}
      </AppText>
    </ProgressRing>
  );
}

/** `item` is undefined until the question of a mistake from another device has been fetched. */
export function MistakeCard({ entry, item, conceptTitle, onPress }) {
  const { getNow } = useAccount();
  return (
    <ListCard
      caption={conceptTitle}
      title={
        item
          ? findMisconception(item.misconceptions, entry.misconceptionId).label
          : 'Waiting to download'
      }
      subtitle={`Missed ${formatRelativeDay(entry.lastMissedAt, getNow())}`}
      onPress={item && onPress}
      trailing={<RetryCount count={entry.correctRetries} />}
    />
  );
}
