import * as Expo from 'expo-notifications';

import { createNotifications } from '@/device/expo/notifications';

let mockPhone;

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (id, channel) => (mockPhone.channels[id] = channel),
  getNotificationChannelAsync: async (id) => mockPhone.channels[id] ?? null,
  getPermissionsAsync: async () => mockPhone.permission,
  // Android 13 prompts only once a channel exists.
  requestPermissionsAsync: async () =>
    mockPhone.channels.reminders ? { status: 'granted', granted: true } : mockPhone.permission,
  cancelAllScheduledNotificationsAsync: async () => (mockPhone.scheduled = []),
  scheduleNotificationAsync: async (request) => mockPhone.scheduled.push(request),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => (mockPhone.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    mockPhone.listener = listener;
    return { remove: () => (mockPhone.listener = null) };
  },
}));

const notifications = createNotifications();
const inHours = (id, hours) => ({
  id,
  fireAt: Date.now() + hours * 3600_000,
  title: 'ত',
  body: 'ব',
});

beforeEach(() => {
  const permission = { status: 'denied', granted: false, canAskAgain: true };
  mockPhone = { channels: {}, scheduled: [], lastTap: null, permission };
});

test.each([
  ['askable', { status: 'denied', granted: false, canAskAgain: true }, 6],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }, 6],
  ['blocked', { status: 'denied', granted: true, canAskAgain: true }, 6],
  ['blocked', { status: 'granted', granted: true, canAskAgain: true }, 2],
  ['granted', { status: 'granted', granted: true, canAskAgain: true }, 6],
])('permission is %s for %j and channel importance %i', async (expected, answer, importance) => {
  Object.assign(mockPhone, { permission: answer, channels: { reminders: { importance } } });
  expect(await notifications.permission()).toBe(expected);
});

test('the channel exists before Android is asked', async () => {
  expect(await notifications.requestPermission('তাগাদা')).toBe('granted');
  expect(mockPhone.channels.reminders.name).toBe('তাগাদা');
});

test('of two overlapping schedules only the later remains, without its past dates', async () => {
  const tomorrow = inHours('tomorrow', 24);
  await Promise.all([
    notifications.replaceAll([inHours('old', 1), inHours('older', 2)], 'তাগাদা'),
    notifications.replaceAll([inHours('past', -1), tomorrow], 'তাগাদা'),
  ]);
  expect(mockPhone.scheduled).toEqual([
    {
      identifier: 'tomorrow',
      content: { title: 'ত', body: 'ব', sound: true },
      trigger: { type: 'date', date: tomorrow.fireAt, channelId: 'reminders' },
    },
  ]);
});

test('a notification shown now uses the channel, and shows over the open app', async () => {
  await notifications.showNow({ title: 'ত', body: 'ব' }, 'তাগাদা');
  expect(mockPhone.scheduled[0].trigger).toEqual({ channelId: 'reminders' });
  const [{ handleNotification }] = Expo.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('each tap is heard once, the one that started the app included', () => {
  const listener = jest.fn();
  mockPhone.lastTap = {};
  const stop = notifications.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);

  mockPhone.listener((mockPhone.lastTap = {}));
  stop();
  notifications.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(2);
});
