import { LEVEL_UP_POINTS } from '@secantly/domain/rules/points.js';

import { AppText } from '@/Components/Common/AppText';
import { ListCard } from '@/Components/Common/ListCard';
import { useAccount } from '@/hooks/useAccount';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLeaderboard } from '@/hooks/useLeaderboard';
import { useCurrentUser } from '@/hooks/useSession';
import { formatOrdinal } from '@/utils/formatRanking';
import { formatCount } from '@/utils/formatText';

function describeRanking(user, board, now) {
  if (!user.isOnLeaderboards)
    return { title: 'You’re off the boards', subtitle: 'Rejoin any time' };
  if (!user.schoolId) return { title: 'No school yet', subtitle: 'Add yours to get a rank' };
  if (!board || new Date(board.resetsAt) <= now)
    return { title: 'School ranking', subtitle: 'See who leads this week' };
  if (!board.currentUserRow?.points)
    return { title: 'Not ranked yet', subtitle: `Each level earns ${LEVEL_UP_POINTS} points` };
  const { rank, points } = board.currentUserRow;
  return {
    title: `${formatOrdinal(rank)} in your school`,
    subtitle: `${formatCount(points, 'point')} this week`,
  };
}

export function RankingCard({ onPress }) {
  const user = useCurrentUser();
  const { getNow } = useAccount();
  const { data: board } = useLeaderboard('school');
  const isNarrowWindow = useIsNarrowWindow();
  const { title, subtitle } = describeRanking(user, board, getNow());
  const action = (
    <AppText variant="label" color="primaryText">
      View ranking
    </AppText>
  );
  return (
    <ListCard
      icon="trophy"
      tone="energy"
      title={title}
      subtitle={subtitle}
      footer={isNarrowWindow && action}
      trailing={isNarrowWindow ? undefined : action}
      onPress={onPress}
    />
  );
}
