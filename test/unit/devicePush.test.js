import * as Notifications from 'expo-notifications';

import { createDevicePush } from '@/adapters/devicePush';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('creates the Android channel before asking for permission', async () => {
  await createDevicePush().requestPermission();
  const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(promptOrder);
});

it('resolves to false when permission is refused', async () => {
  expect(await createDevicePush().requestPermission()).toBe(false);
});

it("schedules a reminder under its id, on the permission request's channel", async () => {
  const push = createDevicePush();
  const at = '2027-03-01T18:00:00.000Z';
  await push.requestPermission();
  await push.scheduleLocal({ id: 'reminder', title: 'Title', body: 'Body', at });
  const [[channelId]] = Notifications.setNotificationChannelAsync.mock.calls;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: new Date(at), channelId },
  });
});
