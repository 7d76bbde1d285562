import type { PermissionState } from './permission';
import type { Unsubscribe } from './subscription';

/** Showing or scheduling a notification replaces the previous one with the same id. */
export type NotificationId = 'offTrack' | 'interrupted';

export type NotificationAction = 'open' | 'mute';

export interface AlertNotification {
  id: NotificationId;
  title: string;
  body: string;
  vibrate: boolean;
  beep: boolean;
  /** The name that Android's settings show for the channel of this `vibrate` and `beep` pair. */
  channelName: string;
  /** The label of the Mute action, or null for a notification without one. */
  muteLabel: string | null;
}

export interface AlertService {
  getNotificationPermission(): Promise<PermissionState>;
  requestNotificationPermission(): Promise<void>;
  /** Dependable only while the app is active. */
  vibrate(): Promise<void>;
  /** Sounds in silent mode and ducks other audio. Dependable only while the app is active. */
  playBeep(): Promise<void>;
  /** Rejects when the system refuses the notification, as for a blocked Android channel. */
  showNotification(notification: AlertNotification): Promise<void>;
  /** The system shows the notification after `delayS`, even if the process has ended. */
  scheduleNotification(notification: AlertNotification, delayS: number): Promise<void>;
  cancelScheduledNotification(id: NotificationId): Promise<void>;
  dismissNotification(id: NotificationId): Promise<void>;
  /** Reports taps on notifications and their actions, starting with a tap that launched the app. */
  subscribeToNotificationActions(listener: (action: NotificationAction) => void): Unsubscribe;
}
