import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient, useIsOnline } from './useAccount';

/** The first element of every teacher query's key. */
export const TEACHER_KEY = 'teacher';
export const LIST_POLL_INTERVAL_MS = 10_000;

/** Returns the options of a query that refetches when its screen gains focus, and never without it. */
export function useFocusedQueryOptions() {
  return { subscribed: useIsFocused(), staleTime: 0 };
}

/**
 * Adds polling to `useFocusedQueryOptions`. Only the listed properties cause a render: `QueryState`
 * reads `isFetching` while loading, and by default every later poll would then render twice.
 * `OfflineNotice` needs the latest `dataUpdatedAt`, so the screen renders on going offline too.
 */
export function usePolledQueryOptions(intervalMs) {
  useIsOnline();
  return {
    ...useFocusedQueryOptions(),
    refetchInterval: intervalMs,
    notifyOnChangeProps: ['data', 'error', 'hasNextPage', 'isFetchingNextPage'],
  };
}

/**
 * Returns a mutation that calls `sendRequest(apiClient, variables)`. Counts and limits appear in
 * several responses, so it invalidates every teacher query.
 */
export function useTeacherMutation(sendRequest) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(apiClient, variables),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: [TEACHER_KEY] });
    },
  });
}
