import { LEVEL_UP_POINTS } from '@secantly/domain/rules/points.js';

import { EmptyState } from '@/Components/Common/EmptyState';
import { QueryState } from '@/Components/Common/LoadState';
import { OfflineNotice } from '@/Components/Common/OfflineNotice';
import { ListScreen } from '@/Components/Common/Screen';
import { SegmentedControl } from '@/Components/Common/SegmentedControl';
import { Column } from '@/Components/Common/Stack';
import { HonourBoard } from '@/Components/Leaderboard/HonourBoard';
import { LeaderboardHeader } from '@/Components/Leaderboard/LeaderboardHeader';
import { NextPageState } from '@/Components/Leaderboard/NextPageState';
import { PinnedRow } from '@/Components/Leaderboard/PinnedRow';
import { Podium, splitPodiumRows } from '@/Components/Leaderboard/Podium';
import { RankRow } from '@/Components/Leaderboard/RankRow';
import { useAccount } from '@/hooks/useAccount';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLeaderboard } from '@/hooks/useLeaderboard';
import { useCurrentUser } from '@/hooks/useSession';

const SCOPES = [
  { value: 'school', label: 'School' },
  { value: 'inter', label: 'Inter-school' },
];

export function LeaderboardScreen({ navigation, route }) {
  const scope = route.params?.scope ?? 'school';
  const { schoolId, isOnLeaderboards } = useCurrentUser();
  const { refresh } = useAccount();
  const query = useLeaderboard(scope);
  const isLargeText = useIsLargeText();
  const board = query.data;
  const hasPinnedRow = Boolean(board) && (Boolean(schoolId) || !isOnLeaderboards);
  const { podiumRows, listRows } = splitPodiumRows(board?.rows ?? [], isLargeText);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  function renderEmptyState({ rows }) {
    if (rows.length > 0) return null;
    if (scope === 'school' && !schoolId) {
      return (
        <EmptyState
          illustration="search"
          title="Add your school"
          message="Then you can see how you rank among your classmates."
          actionLabel="Edit profile"
          onAction={() => navigation.navigate('EditProfile')}
        />
      );
    }
    return (
      <EmptyState
        title="First place is open"
        message={`Every level you climb this week is worth ${LEVEL_UP_POINTS} points.`}
        actionLabel="Go to Practice"
        onAction={() => navigation.navigate('Practice')}
      />
    );
  }

  // With large text these two scroll with the list, or they would leave no room for its rows.
  const pinnedRow = hasPinnedRow && <PinnedRow row={board.currentUserRow} scope={scope} />;
  const header = (
    <>
      <LeaderboardHeader resetsAt={board?.resetsAt} />
      <SegmentedControl
        segments={SCOPES}
        value={scope}
        onChange={(newScope) => navigation.setParams({ scope: newScope })}
      />
    </>
  );

  return (
    <ListScreen
      header={!isLargeText && header}
      footer={!isLargeText && pinnedRow}
      hasFooterDivider
      listKey={scope}
      tabIndex={0}
      data={listRows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RankRow row={item} />}
      ListHeaderComponent={
        <Column gap="md">
          {isLargeText && header}
          <OfflineNotice query={query} />
          {isLargeText && pinnedRow}
          {board && <HonourBoard rows={board.honourBoard} />}
          {podiumRows.length > 0 && <Podium rows={podiumRows} />}
        </Column>
      }
      ListEmptyComponent={<QueryState query={query}>{renderEmptyState}</QueryState>}
      ListFooterComponent={<NextPageState query={query} />}
      onEndReached={loadNextPage}
      onRefresh={refresh}
    />
  );
}
