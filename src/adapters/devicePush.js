import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'reminders';

/**
 * @typedef {object} Reminder
 * @property {string} id scheduling the same id again replaces the reminder
 * @property {string} title
 * @property {string} body
 * @property {string} at ISO 8601 instant, by the device's clock
 *
 * @typedef {object} Push
 * @property {() => Promise<boolean>} requestPermission resolves to whether it is granted
 * @property {() => Promise<string | null>} getToken
 * @property {(reminder: Reminder) => Promise<void>} scheduleLocal
 * @property {(reminderId: string) => Promise<void>} cancelLocal
 */

/** @returns {Push} on the phone's local notifications. There is no push service, so no token. */
export function createDevicePush() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists. On iOS this call does nothing.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Due date reminders',
        importance: Notifications.AndroidImportance.DEFAULT,
        showBadge: false,
      });
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return granted;
    },

    getToken: async () => null,

    async scheduleLocal({ id, title, body, at }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(at),
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelLocal: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),
  };
}
