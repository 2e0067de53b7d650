import { createStore } from 'zustand/vanilla';

import { writeWithEviction } from '@/services/storage/chapterCache';
import { getStorageKey, readJson, STORAGE_FORMAT_VERSION } from '@/services/storage/storageKeys';

const CREDENTIALS_KEY = `v${STORAGE_FORMAT_VERSION}.credentials`;

/** Holds `session: { token, user } | null`. The token is in secure storage, apart from the user. */
export function createSessionStore({ storage, secureStorage }) {
  const getUserKey = (userId) => getStorageKey(userId, 'user');
  const saveUser = (user) =>
    writeWithEviction(storage, () => storage.setItem(getUserKey(user.id), JSON.stringify(user)));

  async function readSession() {
    const credentials = await readJson(secureStorage, CREDENTIALS_KEY);
    const user = credentials && (await readJson(storage, getUserKey(credentials.userId)));
    return user && { token: credentials.token, user };
  }

  return createStore((set, get) => ({
    isRestored: false,
    session: null,
    hasExpired: false,

    /** Android cannot decrypt secure storage after a restore, and the user then signs in again. */
    async restoreSession() {
      set({ session: await readSession().catch(() => null), isRestored: true });
    },

    async startSession({ token, user }) {
      await saveUser(user);
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify({ token, userId: user.id }));
      set({ session: { token, user }, hasExpired: false });
    },

    /** Ignores a late response for a user who has signed out since. */
    updateUser(user) {
      const { session } = get();
      if (session?.user.id !== user.id) return;
      set({ session: { ...session, user } });
      // The stored copy only serves an offline start, and the next refresh writes it again.
      saveUser(user).catch(() => {});
    },

    /** `hasExpired` means that the server refused the token. */
    async endSession({ hasExpired = false } = {}) {
      set({ session: null, hasExpired });
      await secureStorage.removeItem(CREDENTIALS_KEY);
    },

    async expireSession(token) {
      if (get().session?.token !== token) return;
      await get().endSession({ hasExpired: true });
    },
  }));
}
