import { Mutex } from 'async-mutex';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { TaskNotification } from '@/gateways/notifications';
import { formatReminderBody } from '@/i18n/taskText';
import {
  claimElapsedReminders,
  listReminders,
  reconcileNotifications,
  type Reminder,
} from '@/services/reminders';
import { useSessionStore } from '@/stores/session';

import { showToast } from './toast';
import { useCurrentTime } from './useCurrentTime';
import { useFormat } from './useFormat';
import { useGatewayPermission } from './useGatewayPermission';
import { useGateways } from './useGateways';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

/** Delivers the member's reminders as notifications or, without that permission, in the app. */
export function useTaskReminders(): void {
  const { t } = useTranslation();
  const { memberId, database, gateways } = useSession();
  const { status } = useGatewayPermission('notifications');
  const nowMs = useCurrentTime().getTime();
  const { data: reminders } = useLocalQuery(
    ['reminders', nowMs],
    (db) => listReminders(db, memberId, nowMs),
    { keepsPreviousData: true },
  );

  useScheduledNotifications(status === 'granted' ? reminders : undefined);

  useEffect(() => gateways.notifications.subscribeToTaps(openTask), [gateways]);

  useEffect(() => {
    const isInApp = status === 'denied' || status === 'undetermined';
    if (!isInApp || !reminders || AppState.currentState === 'background') return;
    void claimElapsedReminders(database, reminders, nowMs).then((claimedReminders) =>
      showReminders(t, claimedReminders),
    );
  }, [status, reminders, nowMs, database, t]);
}

function useScheduledNotifications(reminders: Reminder[] | undefined): void {
  const { t } = useTranslation();
  const format = useFormat();
  const { notifications } = useGateways();
  const [mutex] = useState(() => new Mutex());

  const setNotifications = useEffectEvent((expected: TaskNotification[]) => {
    mutex
      .runExclusive(() => reconcileNotifications(notifications, expected))
      .catch(() => showToast('error', t('reminders.schedulingFailed')));
  });

  useEffect(() => {
    if (!reminders) return;
    setNotifications(
      reminders.map((reminder) => ({
        taskId: reminder.taskId,
        title: reminder.title,
        body: formatReminderBody(t, format, reminder),
        triggerTimeMs: reminder.triggerTimeMs,
      })),
    );
  }, [reminders, t, format]);

  // Only a sign-out cancels them. Android also unmounts the app when it destroys the activity.
  useEffect(
    () =>
      useSessionStore.subscribe(({ session }) => {
        if (!session) setNotifications([]);
      }),
    [],
  );
}

function showReminders(t: TFunction, [reminder, ...otherReminders]: Reminder[]): void {
  if (!reminder) return;
  const label = t('reminders.open');
  if (otherReminders.length === 0) {
    const message = t('reminders.single', { title: reminder.title });
    showToast('info', message, { label, onPress: () => openTask(reminder.taskId) });
  } else {
    const message = t('reminders.several', { count: otherReminders.length + 1 });
    showToast('info', message, { label, onPress: () => router.navigate('/tasks') });
  }
}

function openTask(taskId: string): void {
  router.push(`/tasks/${taskId}`);
}
