import { createContext, use } from 'react';

export const AdaptersContext = createContext(null);

/** Returns what the entry point passed to `App`. */
export function useAdapters() {
  return use(AdaptersContext);
}
