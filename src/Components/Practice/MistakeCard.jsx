import { RETRIES_TO_CLEAR } from '@secantly/domain/rules/mistakes.js';

import { AppText } from '@/Components/Common/AppText';
import { ListCard } from '@/Components/Common/ListCard';
import { ProgressRing } from '@/Components/Progress/ProgressRing';
import { findMisconception } from '@/constants/misconceptions';
import { useAccount } from '@/hooks/useAccount';
import { formatRelativeDay } from '@/utils/formatDates';

/** `item` is undefined until the question of a mistake from another device has been fetched. */
export function MistakeCard({ entry, item, conceptTitle, onPress }) {
  const { getNow } = useAccount();
  const { correctRetries } = entry;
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
      trailing={
        <ProgressRing
          share={correctRetries / RETRIES_TO_CLEAR}
          color="success"
          size={52}
          strokeWidth={6}
          label={`Correct retries ${correctRetries} of ${RETRIES_TO_CLEAR}`}
        >
          <AppText
            variant="label"
            allowFontScaling={false}
          >{`${correctRetries}/${RETRIES_TO_CLEAR}`}</AppText>
        </ProgressRing>
      }
    />
  );
}
