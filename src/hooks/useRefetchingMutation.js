import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from './useAccount';

/**
 * Returns a mutation that calls `sendRequest(apiClient, variables)` and settles once `queryKey` has
 * refetched. It refetches after a failure too, since a request can succeed and lose its response.
 */
export function useRefetchingMutation(sendRequest, queryKey) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(apiClient, variables),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}
