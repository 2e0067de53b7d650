import { createAccount } from '@/services/createAccount';
import { createSessionStore } from '@/stores/sessionStore';

import { createApiClient, TEST_PASSWORD } from '../../server/test/support/apiClient';
import { createTestAdapters } from '../support/createTestAdapters';
import { startProxy } from '../support/startProxy';

const STORAGE_METHODS = [
  'getAllKeys',
  'getItem',
  'multiGet',
  'setItem',
  'multiSet',
  'removeItem',
  'multiRemove',
];
const FILLER_CHAPTER = { id: 'filler', title: 'Filler', revision: 1 };

export const waitForTick = () => new Promise((resolve) => setTimeout(resolve, 1));

/** One process's view of storage. Once `remainingCallCount` is used up, no call ever returns. */
function createProcessStorage(storage) {
  const processStorage = { remainingCallCount: Infinity };
  for (const method of STORAGE_METHODS) {
    processStorage[method] = (...parameters) => {
      processStorage.remainingCallCount -= 1;
      return processStorage.remainingCallCount < 0
        ? new Promise(() => {})
        : storage[method](...parameters);
    };
  }
  return processStorage;
}

/** A phone that runs the app's real session store, queue and sync, without screens. */
export async function createSimulatedDevice(server) {
  const proxy = await startProxy(server.url);
  const adapters = createTestAdapters({ apiUrl: proxy.url });
  let processAdapters;
  let sessionStore;
  let account = null;

  async function openAccount() {
    if (!sessionStore.getState().session) return;
    account = createAccount({ adapters: processAdapters, sessionStore });
    await account.load();
    account.start();
  }

  function closeAccount() {
    account?.stop();
    account = null;
  }

  async function startProcess() {
    processAdapters = { ...adapters, storage: createProcessStorage(adapters.storage) };
    sessionStore = createSessionStore(processAdapters);
    sessionStore.subscribe(({ session }) => session || closeAccount());
    await sessionStore.getState().restoreSession();
    await openAccount();
  }

  await startProcess();
  return {
    proxy,
    adapters,
    getSession: () => sessionStore.getState().session,
    getStudent: () => account?.student,

    async signIn(email) {
      await sessionStore.getState().endSession();
      const { body } = await createApiClient(server).post('/auth/login', {
        email,
        password: TEST_PASSWORD,
      });
      await sessionStore.getState().startSession(body);
      await openAccount();
    },

    /** Ends the process part-way through a sync, after `storageCallCount` more calls, and starts it again. */
    async crash(storageCallCount) {
      processAdapters.storage.remainingCallCount = storageCallCount;
      await Promise.race([
        account?.student.syncProgress(),
        new Promise((resolve) => setTimeout(resolve, 40)),
      ]);
      processAdapters.storage.remainingCallCount = 0;
      closeAccount();
      await startProcess();
    },

    /** Leaves no free byte, so that the next write has to evict a chapter. */
    async fillStorage() {
      adapters.storage.maxTotalBytes = Infinity;
      await account?.student.chapterCache.writeChapter(FILLER_CHAPTER, 'x'.repeat(300_000));
      if (account) adapters.storage.maxTotalBytes = adapters.storage.getUsedBytes();
    },

    stop() {
      processAdapters.storage.remainingCallCount = 0;
      closeAccount();
      proxy.stop();
    },
  };
}
