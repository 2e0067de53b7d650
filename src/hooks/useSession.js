import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';

export const SessionContext = createContext(null);

export function useSession(selector) {
  return useStore(use(SessionContext), selector);
}

/** Returns the signed-in user. During sign-out it keeps the last one until the screen unmounts. */
export function useCurrentUser() {
  const user = useSession(({ session }) => session?.user);
  const [firstUser] = useState(user);
  return user ?? firstUser;
}
