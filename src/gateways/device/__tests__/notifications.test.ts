import { Platform } from 'react-native';

import { deviceNotifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'default',
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.requireMock('expo-notifications');
const notification = { taskId: 'a', title: 'Call back', body: 'Due at 3', triggerTimeMs: 4e12 };
const tapResponse = { actionIdentifier: 'default', notification: { request: { identifier: 'a' } } };

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the permission response %j is %s', async (response, expected) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await deviceNotifications.getPermission()).toBe(expected);
});

test('a notification has a date trigger on a channel that only Android creates', async () => {
  await deviceNotifications.scheduleNotification(notification);

  const [request] = expoNotifications.scheduleNotificationAsync.mock.lastCall;
  const expectedChannelCount = Platform.OS === 'android' ? 1 : 0;
  expect(request.trigger).toEqual({ type: 'date', date: 4e12, channelId: 'reminders' });
  expect(expoNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedChannelCount);
});

test('a pending notification is read back although iOS reports an interval trigger', async () => {
  await deviceNotifications.scheduleNotification(notification);
  const [request] = expoNotifications.scheduleNotificationAsync.mock.lastCall;
  expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...request, trigger: { type: 'timeInterval', seconds: 60 } },
  ]);

  expect(await deviceNotifications.listPendingNotifications()).toEqual([notification]);
});

test('the tap that launched the app is reported and cleared', () => {
  expoNotifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);
  const listener = jest.fn();

  deviceNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['a']]);
  expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  deviceNotifications.subscribeToTaps(listener);

  const [emitResponse] = expoNotifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(tapResponse);

  expect(listener.mock.calls).toEqual([['a']]);
});
