import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const AccountContext = createContext(null);
export const ApiClientContext = createContext(null);

/** @returns {ReturnType<import('@/services/createAccount').createAccount>} */
export function useAccount() {
  return use(AccountContext);
}

/** Returns the signed-in user's client, or one without a token on the sign-in screens. */
export function useApiClient() {
  return use(ApiClientContext);
}

export function useIsOnline() {
  return useStore(useAccount().connectionStore, ({ isOnline }) => isOnline);
}
