import { Button } from '@/Components/Common/Button';
import { ListCard } from '@/Components/Common/ListCard';
import { useUpdateProfile } from '@/hooks/useProfile';
import { useCurrentUser } from '@/hooks/useSession';
import { showErrorToast } from '@/utils/showToast';

import { RankRow } from './RankRow';

function RejoinCard() {
  const updateProfile = useUpdateProfile();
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
          isLoading={updateProfile.isPending}
          onPress={() =>
            updateProfile.mutate({ isOnLeaderboards: true }, { onError: showErrorToast })
          }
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
