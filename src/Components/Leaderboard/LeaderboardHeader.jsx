import { useState } from 'react';

import { Badge } from '@/Components/Common/Badge';
import { Icon } from '@/Components/Common/Icon';
import { PressableArea } from '@/Components/Common/PressableArea';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { Column, Row } from '@/Components/Common/Stack';
import { useAccount } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatTimeToReset } from '@/utils/formatRanking';

import { RankingRulesSheet } from './RankingRulesSheet';

/** The title, the time until `resetsAt` once it is known, and the way to the ranking's rules. */
export function LeaderboardHeader({ resetsAt }) {
  const { getNow } = useAccount();
  const isLargeText = useIsLargeText();
  const hasBadge = !useIsNarrowWindow() || isLargeText;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!resetsAt) return <ScreenHeader title="Leaderboard" />;

  const timeLeft = formatTimeToReset(resetsAt, getNow());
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
      <ScreenHeader
        title="Leaderboard"
        caption={!hasBadge && timeLeft}
        action={!isLargeText && rulesButton}
      />
      {isLargeText && <Row>{rulesButton}</Row>}
      {isSheetOpen && (
        <RankingRulesSheet resetsAt={resetsAt} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
