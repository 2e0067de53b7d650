import { useMutation, useQuery } from '@tanstack/react-query';

import {
  fetchSignInOptions,
  postSignIn,
  postSignInCode,
  postSignInCodeRequest,
  postSignOut,
  postSignUp,
} from '@/services/authService';
import { postProviderSignUp } from '@/services/providerService';

import { useApiClient } from './useAccount';
import { useAdapters } from './useAdapters';
import { useSession } from './useSession';

const OPTIONS_RETRY_INTERVAL_MS = 5000;

/** The sign-in screen has no Retry for this query, so it repeats by itself after a failure. */
export function useSignInOptions() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['signInOptions'],
    queryFn: () => fetchSignInOptions(apiClient),
    refetchInterval: ({ state }) => state.status === 'error' && OPTIONS_RETRY_INTERVAL_MS,
  });
}

/** `sendRequest(apiClient, variables)` resolves to a session, which then starts. */
export function useSessionMutation(sendRequest) {
  const apiClient = useApiClient();
  const startSession = useSession((state) => state.startSession);
  return useMutation({
    mutationFn: (variables) => sendRequest(apiClient, variables),
    onSuccess: startSession,
  });
}

export function useSignIn() {
  return useSessionMutation(postSignIn);
}

/** The account has either `email` and `password`, or `providerProof`. */
export function useSignUp() {
  const { clock } = useAdapters();
  return useSessionMutation((apiClient, account) => {
    const postAccount = account.providerProof ? postProviderSignUp : postSignUp;
    return postAccount(apiClient, { ...account, timeZone: clock.getTimeZone() });
  });
}

export function useRequestSignInCode() {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (email) => postSignInCodeRequest(apiClient, email) });
}

export function useRedeemSignInCode() {
  return useSessionMutation(postSignInCode);
}

/** Signing out works offline too. The token is then only forgotten, and expires by itself. */
export function useSignOut() {
  const apiClient = useApiClient();
  const endSession = useSession((state) => state.endSession);
  return () => {
    postSignOut(apiClient).catch(() => {});
    return endSession();
  };
}
