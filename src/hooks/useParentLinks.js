import { useQuery } from '@tanstack/react-query';

import { deleteParent, fetchParentLinks, postLinkCode } from '@/services/parentService';

import { useApiClient } from './useAccount';
import { useRefetchingMutation } from './useRefetchingMutation';

const PARENT_LINKS_KEY = ['parentLinks'];
const REDEMPTION_POLL_INTERVAL_MS = 5000;

/** The student's code and parents. It polls while a code is active, so a new parent appears. */
export function useParentLinks() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: PARENT_LINKS_KEY,
    queryFn: () => fetchParentLinks(apiClient),
    staleTime: 0,
    refetchInterval: ({ state }) => Boolean(state.data?.activeCode) && REDEMPTION_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

export function useCreateLinkCode() {
  return useRefetchingMutation(postLinkCode, PARENT_LINKS_KEY);
}

export function useUnlinkParent() {
  return useRefetchingMutation(deleteParent, PARENT_LINKS_KEY);
}
