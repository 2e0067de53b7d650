import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { showErrorToast, showSuccessToast } from '@/utils/showToast';

import { createApiClient } from './apiClient';
import { createConnectionMonitor } from './createConnectionMonitor';
import { createQueryClient } from './createQueryClient';
import { createStudentServices } from './createStudentServices';
import { isRenewal, postReceipt } from './planService';
import { createErasableStorage } from './storage/createErasableStorage';
import { createQueryPersister } from './storage/createQueryPersister';
import { fetchCurrentUser, patchCurrentUser } from './userService';

/** The stored values of a student that the server cannot send again. */
const DEVICE_ONLY_PREFIXES = ['queue/', 'reminderPreference'];

/** A query opts in with `meta: { isPersisted: true }`. Its data is kept after a failed refetch too. */
const shouldDehydrateQuery = ({ meta, state }) =>
  Boolean(meta?.isPersisted) && state.data !== undefined;

/** Builds everything that belongs to one signed-in user. Nothing in it outlives the session. */
export function createAccount({ adapters: deviceAdapters, sessionStore }) {
  const { token, user } = sessionStore.getState().session;
  const storage = createErasableStorage(deviceAdapters.storage, user.id);
  const adapters = { ...deviceAdapters, storage };
  const queryClient = createQueryClient();
  const persistence = {
    queryClient,
    persister: createQueryPersister(adapters, user.id),
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  };
  const connection = createConnectionMonitor(adapters, {
    checkServer: () => apiClient.get('/health'),
    onReconnect: refresh,
  });
  const apiClient = createApiClient({
    apiUrl: adapters.apiUrl,
    token,
    onConnectionChange: connection.reportConnection,
    onUnauthenticated: () => sessionStore.getState().expireSession(token),
  });
  const student =
    user.role === 'student'
      ? createStudentServices({
          adapters,
          apiClient,
          userId: user.id,
          onStorageError: showErrorToast,
        })
      : null;
  let stopPersisting;

  async function refreshUser() {
    const timeZone = adapters.clock.getTimeZone();
    const { updateUser } = sessionStore.getState();
    const currentUser = await fetchCurrentUser(apiClient);
    updateUser(currentUser);
    if (currentUser.timeZone !== timeZone)
      updateUser(await patchCurrentUser(apiClient, { timeZone }));

    const entitlement = await adapters.billing.getEntitlement();
    if (!isRenewal(entitlement, currentUser)) return;
    updateUser(await postReceipt(apiClient, entitlement.receipt));
    await student?.syncProgress();
  }

  /** Brings everything on screen up to date. Each part keeps its cached data if it fails. */
  function refresh() {
    return Promise.allSettled([
      refreshUser(),
      student?.refresh(),
      queryClient.invalidateQueries({}, { cancelRefetch: false }),
    ]);
  }

  /**
   * A teacher's or parent's cache holds students' data, so it never outlives the session. A student's
   * does, unless the server refused the session, which may mean that the account was deleted.
   */
  async function eraseCachedData() {
    if (!student) await storage.erase();
    else if (sessionStore.getState().hasExpired) await storage.erase(DEVICE_ONLY_PREFIXES);
  }

  function clearAfterSignOut() {
    return Promise.allSettled([
      eraseCachedData(),
      student?.reminderStore.getState().cancelReminders(),
      adapters.sharing.removeSharedFiles(),
    ]);
  }

  return {
    apiClient,
    queryClient,
    connectionStore: connection.store,
    student,
    refresh,

    /** The time by the server's clock for a student, and by the device's for the other roles. */
    getNow: () => (student ? student.progressStore.getState().getNow() : adapters.clock.getNow()),

    /** Reads the device only. An unreadable query cache is discarded. */
    load: () =>
      Promise.all([student?.load(), persistQueryClientRestore(persistence).catch(() => {})]),

    /** Signs out and removes the user's data from the device, once the server has deleted them. */
    async erase() {
      await Promise.all([
        sessionStore.getState().endSession(),
        storage.erase(),
        adapters.sharing.removeSharedFiles(),
      ]);
      showSuccessToast('Your account has been deleted');
    },

    start() {
      stopPersisting = persistQueryClientSubscribe(persistence);
      connection.start();
      student?.start();
      refresh();
    },

    stop() {
      stopPersisting?.();
      connection.stop();
      student?.stop();
      const isSignedOut = sessionStore.getState().session?.user.id !== user.id;
      if (isSignedOut) clearAfterSignOut();
    },
  };
}
