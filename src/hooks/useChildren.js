import { useQuery } from '@tanstack/react-query';

import {
  deleteChild,
  fetchChildProgress,
  fetchChildren,
  postLinkRedemption,
} from '@/services/parentService';

import { useApiClient } from './useAccount';
import { useRefetchingMutation } from './useRefetchingMutation';

const CHILDREN_KEY = ['children'];
const CHILD_PROGRESS_KEY = ['childProgress'];
const POLL_INTERVAL_MS = 60_000;

/** The progress of a child who is no longer linked must not stay on the phone. */
function removeUnlinkedProgress(queryClient, children) {
  queryClient.removeQueries({
    queryKey: CHILD_PROGRESS_KEY,
    predicate: ({ queryKey }) => !children.some(({ id }) => id === queryKey[1]),
  });
}

export function useChildren() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: CHILDREN_KEY,
    async queryFn({ client }) {
      const { children } = await fetchChildren(apiClient);
      removeUnlinkedProgress(client, children);
      return children;
    },
    refetchInterval: POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

export function useChildProgress(studentId) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: [...CHILD_PROGRESS_KEY, studentId],
    queryFn: ({ client }) =>
      fetchChildProgress(apiClient, studentId).catch((error) => {
        if (error.code === 'not_found') client.invalidateQueries({ queryKey: CHILDREN_KEY });
        throw error;
      }),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

export function useRedeemLinkCode() {
  return useRefetchingMutation(postLinkRedemption, CHILDREN_KEY);
}

export function useUnlinkChild() {
  return useRefetchingMutation(deleteChild, CHILDREN_KEY);
}
