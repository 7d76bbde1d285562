import type { TrackGuidance } from '@core/follow/followSession';
import { createSerialQueue } from '@core/scheduling/serialQueue';

import type { FollowContext } from './followContext';
import { logRejection } from './logRejection';
import { createOffTrackNotification } from './notificationContent';

export type AlertDelivery = ReturnType<typeof createAlertDelivery>;

/** Sends each alert down one path: the phone's vibrator and speaker, or a notification. */
export function createAlertDelivery(context: FollowContext) {
  const { alerts, runtime, settings, permissions } = context;
  // A dismissal must not overtake the notification that it removes.
  const enqueue = createSerialQueue();

  async function playSignals(): Promise<void> {
    const { vibrate, beep } = settings.getState().settings;
    await Promise.all([
      vibrate && logRejection('vibrate', alerts.vibrate()),
      beep && logRejection('play the beep', alerts.playBeep()),
    ]);
  }

  async function deliverAlert(guidance: TrackGuidance): Promise<void> {
    if (!settings.getState().settings.alertsEnabled) return;
    // With notifications refused, the direct signals are the only way to reach a pocket.
    const notificationPermission = permissions.getState().permissions?.notifications ?? 'granted';
    if (runtime.getState().isAppActive || notificationPermission !== 'granted') {
      // Not awaited: a slow audio session must not hold up the next fix.
      void playSignals();
      return;
    }
    const notification = createOffTrackNotification(context, guidance);
    try {
      await enqueue(() => alerts.showNotification(notification));
    } catch (error) {
      console.warn('Failed to show the off-track notification.', error);
      void playSignals();
    }
  }

  function dismissAlert(): Promise<void> {
    return logRejection(
      'dismiss the off-track notification',
      enqueue(() => alerts.dismissNotification('offTrack')),
    );
  }

  runtime.subscribe(({ isAppActive }, previous) => {
    if (isAppActive && !previous.isAppActive) void dismissAlert();
  });
  // A start on screen has no change of activity, and an earlier process may have left one.
  if (runtime.getState().isAppActive) void dismissAlert();

  return { playSignals, deliverAlert, dismissAlert };
}
