import type { PermissionGateway } from './permissionGateway';

/** A task has at most one pending notification. */
export interface TaskNotification {
  taskId: string;
  title: string;
  body: string;
  triggerTimeMs: number;
}

export interface NotificationGateway extends PermissionGateway {
  listPendingNotifications(): Promise<TaskNotification[]>;
  scheduleNotification(notification: TaskNotification): Promise<void>;
  cancelNotification(taskId: string): Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. */
  subscribeToTaps(listener: (taskId: string) => void): () => void;
}
