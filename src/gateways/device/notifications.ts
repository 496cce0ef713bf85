import type { NotificationGateway } from '../notifications';

export const deviceNotifications: NotificationGateway = {};
