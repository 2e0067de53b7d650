import { useMutation } from '@tanstack/react-query';

import {
  postProviderLink,
  postProviderSignIn,
  requestProviderProof,
} from '@/services/providerService';

import { useApiClient } from './useAccount';
import { useAdapters } from './useAdapters';
import { useSessionMutation } from './useAuth';
import { useSession } from './useSession';

/** Resolves to a `providerProof`, or null if the user closes the browser. */
export function useProviderProof() {
  const apiClient = useApiClient();
  const { authBrowser } = useAdapters();
  return useMutation({ mutationFn: () => requestProviderProof(apiClient, authBrowser) });
}

/** Signs in a known identity. For a new one, resolves to its `status` and the `identity`. */
export function useProviderSignIn() {
  const apiClient = useApiClient();
  const { authBrowser } = useAdapters();
  const startSession = useSession((state) => state.startSession);
  return useMutation({
    async mutationFn() {
      const providerProof = await requestProviderProof(apiClient, authBrowser);
      if (!providerProof) return { status: 'cancelled' };
      const { status, session, ...identity } = await postProviderSignIn(apiClient, providerProof);
      if (session) await startSession(session);
      return { status, identity: { ...identity, providerProof } };
    },
  });
}

export function useLinkProvider() {
  return useSessionMutation(postProviderLink);
}
