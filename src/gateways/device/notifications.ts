import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { NotificationGateway } from '../notifications';
import type { PermissionStatus } from '../permissionGateway';
import { subscribeToForeground } from './foreground';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that triggers in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const deviceNotifications: NotificationGateway = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows the prompt only if a channel exists.
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },
  subscribeToPermission: subscribeToForeground,
  async listPendingNotifications() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      taskId: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      triggerTimeMs: Number(content.data?.triggerTimeMs),
    }));
  },
  async scheduleNotification({ taskId, title, body, triggerTimeMs }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: taskId,
      // iOS reports a date trigger back as an interval, so `data` retains the time.
      content: { title, body, sound: true, data: { triggerTimeMs } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerTimeMs,
        channelId: CHANNEL_ID,
      },
    });
  },
  cancelNotification: Notifications.cancelScheduledNotificationAsync,
  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

// Android 13 reports status="denied" before the first prompt, so only canAskAgain identifies one.
function convertPermission(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}
