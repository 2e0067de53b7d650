import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/Components/Common/Badge';
import { Icon } from '@/Components/Common/Icon';
import { PressableArea } from '@/Components/Common/PressableArea';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { Column } from '@/Components/Common/Stack';
import { useAccount } from '@/hooks/useAccount';
import { formatTimeToReset } from '@/utils/formatRanking';

import { RankingRulesSheet } from './RankingRulesSheet';

/** Below this width, at the default text size, the badge does not fit beside the title. */
const MIN_WIDTH_FOR_BADGE = 360;

/** The title, the time until `resetsAt` once it is known, and the way to the ranking's rules. */
export function LeaderboardHeader({ resetsAt }) {
  const { getNow } = useAccount();
  const { width, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!resetsAt) return <ScreenHeader title="Leaderboard" />;

  const timeLeft = formatTimeToReset(resetsAt, getNow());
  const hasBadge = width / fontScale >= MIN_WIDTH_FOR_BADGE;
  const rulesButton = (
    <PressableArea
      aria-label={`${timeLeft}. How ranking works`}
      onPress={() => setIsSheetOpen(true)}
    >
      <Column isCentered>
        {hasBadge ? (
          <Badge icon="time-outline" label={timeLeft} />
        ) : (
          <Icon name="information-circle-outline" size={24} />
        )}
      </Column>
    </PressableArea>
  );
  return (
    <>
      <ScreenHeader title="Leaderboard" caption={!hasBadge && timeLeft} action={rulesButton} />
      {isSheetOpen && (
        <RankingRulesSheet resetsAt={resetsAt} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
