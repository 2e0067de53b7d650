import { useMutation } from '@tanstack/react-query';

import { postSignIn, postSignOut, postSignUp } from '@/services/authService';

import { useApiClient } from './useAccount';
import { useAdapters } from './useAdapters';
import { useSession } from './useSession';

export function useSignIn() {
  const apiClient = useApiClient();
  const startSession = useSession((state) => state.startSession);
  return useMutation({
    mutationFn: (credentials) => postSignIn(apiClient, credentials),
    onSuccess: startSession,
  });
}

export function useSignUp() {
  const apiClient = useApiClient();
  const { clock } = useAdapters();
  const startSession = useSession((state) => state.startSession);
  return useMutation({
    mutationFn: (account) => postSignUp(apiClient, { ...account, timeZone: clock.getTimeZone() }),
    onSuccess: startSession,
  });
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
