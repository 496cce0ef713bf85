import type { NotificationGateway } from '@/gateways/notifications';

export const fakeNotifications: NotificationGateway = {};

export function FakeNotificationBanner(): null {
  return null;
}
