import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { fetchLeaderboard } from '@/services/leaderboardService';

import { useApiClient } from './useAccount';
import { useProgress } from './useProgress';
import { useCurrentUser } from './useSession';

const REFRESH_INTERVAL_MS = 60_000;

/** A row can be on two pages when the ranking changed between their requests. */
function mergePages({ pages }) {
  const rowsById = new Map(pages.flatMap(({ rows }) => rows).map((row) => [row.id, row]));
  return { ...pages[0], rows: [...rowsById.values()] };
}

/** A refetch requests every cached page again, so only the first outlives a visit. */
function dropLaterPages(queryClient) {
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: ['leaderboard'] })) {
    if (!(state.data?.pages.length > 1)) continue;
    const data = { pages: state.data.pages.slice(0, 1), pageParams: [0] };
    queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  }
}

/**
 * Loads a board a page at a time. It refetches only while its screen has focus: on gaining it,
 * every minute, and when the server has recorded more of the student's answers.
 * @param {'school' | 'inter'} scope
 */
export function useLeaderboard(scope) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { schoolId, isOnLeaderboards } = useCurrentUser();
  const revision = useProgress(({ checkpoint }) => checkpoint.snapshot.revision);

  useFocusEffect(useCallback(() => () => dropLaterPages(queryClient), [queryClient]));
  useFocusEffect(
    useCallback(() => {
      const refetchBoard = () =>
        queryClient.invalidateQueries({ queryKey: ['leaderboard', scope] });
      refetchBoard();
      const timer = setInterval(refetchBoard, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
      // eslint-disable-next-line react-hooks/exhaustive-deps -- A new revision or setting changes the board.
    }, [queryClient, scope, revision, isOnLeaderboards]),
  );

  return useInfiniteQuery({
    queryKey: ['leaderboard', scope, schoolId],
    queryFn: ({ pageParam }) => fetchLeaderboard(apiClient, { scope, cursor: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergePages,
    meta: { isPersisted: true },
  });
}
