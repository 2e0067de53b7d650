import { Button } from '@/Components/Common/Button';
import { ListCard } from '@/Components/Common/ListCard';
import { useRejoinLeaderboards } from '@/hooks/useLeaderboard';
import { useCurrentUser } from '@/hooks/useSession';

import { RankRow } from './RankRow';

function RejoinCard() {
  const rejoin = useRejoinLeaderboards();
  return (
    <ListCard
      backgroundColor="panelBackground"
      title="You’re off the boards"
      subtitle="Your points are kept."
      trailing={
        <Button
          label="Rejoin"
          variant="link"
          icon="eye-outline"
          isLoading={rejoin.isPending}
          onPress={() => rejoin.mutate()}
        />
      }
    />
  );
}

/** The row of the student or their school, or the reason why there is none. */
export function PinnedRow({ row, scope }) {
  const { displayName, schoolName, isOnLeaderboards } = useCurrentUser();
  if (!isOnLeaderboards) return <RejoinCard />;
  if (row) return <RankRow row={row} isPinned />;
  const identity =
    scope === 'school' ? { name: displayName } : { name: schoolName, studentCount: 0 };
  return (
    <RankRow
      row={{ ...identity, points: 0, isCurrentUser: true }}
      detail="Practise to get a rank"
      isPinned
    />
  );
}
