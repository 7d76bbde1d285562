import type {
  AlertNotification,
  AlertService,
  NotificationAction,
  NotificationId,
} from '@services/alertService';
import type { PermissionState } from '@services/permission';
import type { Unsubscribe } from '@services/subscription';

import { createListenerSet } from './listenerSet';

interface ScheduledNotification extends AlertNotification {
  dueAtMs: number;
}

/** Arrays are replaced, never mutated, so that React can compare them. */
export interface FakeAlertService extends AlertService {
  notificationPermission: PermissionState;
  /** What the user answers to the prompt. Only an `undetermined` permission shows it. */
  promptAnswer: PermissionState;
  shownPromptCount: number;
  /** Foreground vibrations and beeps. A notification carries its own `vibrate` and `beep`. */
  vibrationCount: number;
  beepCount: number;
  /** The notifications in the tray now. */
  shownNotifications: AlertNotification[];
  /** Every notification that was shown, oldest first. */
  notificationHistory: AlertNotification[];
  scheduledNotifications: ScheduledNotification[];
  /** Shows the scheduled notifications that are due at `nowMs`. The fake runs no timer. */
  showDueNotifications(nowMs: number): void;
  tapNotification(id: NotificationId): void;
  /** As on Android, the notification stays until the app dismisses it. */
  tapMute(): void;
  /** Calls `listener` after each vibration, beep and change to the notifications. */
  subscribe(listener: () => void): Unsubscribe;
  /** Drops what a process exit drops: the app's listeners. */
  simulateProcessExit(): void;
}

function omitById<Item extends AlertNotification>(items: Item[], id: NotificationId): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Starts with the notification permission granted. */
export function createFakeAlertService(): FakeAlertService {
  const changeListeners = createListenerSet();
  const actionListeners = createListenerSet<NotificationAction>();

  function update(changes: Partial<FakeAlertService>): void {
    Object.assign(service, changes);
    changeListeners.emit();
  }

  function show(notification: AlertNotification): void {
    if (service.notificationPermission !== 'granted') return;
    update({
      shownNotifications: [...omitById(service.shownNotifications, notification.id), notification],
      notificationHistory: [...service.notificationHistory, notification],
    });
  }

  function dismiss(id: NotificationId): void {
    update({ shownNotifications: omitById(service.shownNotifications, id) });
  }

  function cancel(id: NotificationId): void {
    update({ scheduledNotifications: omitById(service.scheduledNotifications, id) });
  }

  const service: FakeAlertService = {
    notificationPermission: 'granted',
    promptAnswer: 'granted',
    shownPromptCount: 0,
    vibrationCount: 0,
    beepCount: 0,
    shownNotifications: [],
    notificationHistory: [],
    scheduledNotifications: [],

    getNotificationPermission: async () => service.notificationPermission,
    async requestNotificationPermission() {
      if (service.notificationPermission !== 'undetermined') return;
      update({
        notificationPermission: service.promptAnswer,
        shownPromptCount: service.shownPromptCount + 1,
      });
    },
    vibrate: async () => update({ vibrationCount: service.vibrationCount + 1 }),
    playBeep: async () => update({ beepCount: service.beepCount + 1 }),
    showNotification: async (notification) => show(notification),
    async scheduleNotification(notification, delayS) {
      update({
        scheduledNotifications: [
          ...omitById(service.scheduledNotifications, notification.id),
          { ...notification, dueAtMs: Date.now() + delayS * 1000 },
        ],
      });
    },
    cancelScheduledNotification: async (id) => cancel(id),
    dismissNotification: async (id) => dismiss(id),
    subscribeToNotificationActions: actionListeners.add,

    showDueNotifications(nowMs) {
      for (const { dueAtMs, ...notification } of service.scheduledNotifications) {
        if (dueAtMs > nowMs) continue;
        cancel(notification.id);
        show(notification);
      }
    },
    tapNotification(id) {
      dismiss(id);
      actionListeners.emit('open');
    },
    tapMute: () => actionListeners.emit('mute'),
    subscribe: changeListeners.add,
    simulateProcessExit: actionListeners.clear,
  };
  return service;
}
