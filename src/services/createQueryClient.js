import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

/** Requests are always tried, because the phone's own network status can be wrong. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
