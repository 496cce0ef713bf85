import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { NotificationGateway, TaskNotification } from '@/gateways/notifications';

import { createFakePermission } from './permissionGateway';
import { DevButton, DevText } from '../panel/controls';

const IOS_PENDING_LIMIT = 64;
const POLL_INTERVAL_MS = 1000;

const usePendingStore = create<{ notifications: TaskNotification[] }>()(
  persist(() => ({ notifications: [] as TaskNotification[] }), {
    name: 'callstride.dev.notifications',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
const useBannerStore = create<{ notification?: TaskNotification }>(() => ({}));
const tapListeners = new Set<(taskId: string) => void>();

function removeNotification(taskId: string): void {
  usePendingStore.setState(({ notifications }) => ({
    notifications: notifications.filter((notification) => notification.taskId !== taskId),
  }));
}

function deliverDueNotification(): void {
  const { notifications } = usePendingStore.getState();
  const notification = notifications.find(({ triggerTimeMs }) => triggerTimeMs <= Date.now());
  if (!notification) return;
  removeNotification(notification.taskId);
  useBannerStore.setState({ notification });
}

function dismissBanner(): void {
  useBannerStore.setState({ notification: undefined });
}

function tapBanner(taskId: string): void {
  dismissBanner();
  tapListeners.forEach((listener) => listener(taskId));
}

export const fakeNotifications: NotificationGateway = {
  ...createFakePermission('notifications'),
  listPendingNotifications: async () => usePendingStore.getState().notifications,
  async scheduleNotification(notification) {
    removeNotification(notification.taskId);
    const notifications = [...usePendingStore.getState().notifications, notification];
    if (notifications.length > IOS_PENDING_LIMIT) {
      throw new Error(`notifications.length=${notifications.length} exceeds ${IOS_PENDING_LIMIT}`);
    }
    usePendingStore.setState({ notifications });
  },
  cancelNotification: async (taskId) => removeNotification(taskId),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

export function FakeNotificationBanner(): ReactNode {
  const { notification } = useBannerStore();
  const hasPending = usePendingStore((state) => state.notifications.length > 0);

  useEffect(() => {
    if (!hasPending) return;
    const timer = setInterval(deliverDueNotification, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasPending]);

  if (!notification) return null;
  return (
    <View role="alert" style={styles.banner}>
      <DevText size={17}>{notification.title}</DevText>
      <DevText>{notification.body}</DevText>
      <DevButton label="Open notification" onPress={() => tapBanner(notification.taskId)} />
      <DevButton label="Dismiss notification" onPress={dismissBanner} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 8,
    start: 8,
    end: 8,
    gap: 8,
    padding: 16,
    borderRadius: 20,
    backgroundColor: '#1E293B',
  },
});
