import { createStore } from 'zustand/vanilla';

import { getStorageKey, readJson } from '@/services/storage/storageKeys';

const isSameReminder = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/**
 * Holds the student's `preference` on this device: null before the prompt, `notifications` or
 * `in_app`. It keeps the phone's scheduled notifications equal to the last `setReminders` call.
 */
export function createReminderStore({ adapters: { push, storage }, userId }) {
  const preferenceKey = getStorageKey(userId, 'reminderPreference');
  const scheduledKey = getStorageKey(userId, 'scheduledReminders');
  let scheduledReminders = [];
  let lastUpdate = Promise.resolve();

  async function updateSchedule(reminders) {
    const removed = scheduledReminders.filter((old) => !reminders.some(({ id }) => id === old.id));
    const changed = reminders.filter(
      (reminder) => !scheduledReminders.some((old) => isSameReminder(old, reminder)),
    );
    if (removed.length + changed.length === 0) return;
    await Promise.all([
      ...removed.map(({ id }) => push.cancelLocal(id)),
      ...changed.map((reminder) => push.scheduleLocal(reminder)),
    ]);
    scheduledReminders = reminders;
    if (reminders.length > 0) await storage.setItem(scheduledKey, JSON.stringify(reminders));
    else await storage.removeItem(scheduledKey);
  }

  return createStore((set, get) => ({
    preference: null,

    async load() {
      scheduledReminders = (await readJson(storage, scheduledKey)) ?? [];
      set({ preference: await readJson(storage, preferenceKey) });
    },

    /** If the write fails, the prompt is shown again after a restart. */
    setPreference(preference) {
      set({ preference });
      storage.setItem(preferenceKey, JSON.stringify(preference)).catch(() => {});
    },

    /** Asks the system for permission, and resolves to whether it is granted. */
    async enableNotifications() {
      const isGranted = await push.requestPermission();
      get().setPreference(isGranted ? 'notifications' : 'in_app');
      return isGranted;
    },

    /** Updates run one at a time. A failed one is made up for by the next. */
    setReminders(reminders) {
      lastUpdate = lastUpdate.then(() => updateSchedule(reminders)).catch(() => {});
    },

    cancelReminders: () => get().setReminders([]),
  }));
}
