import { createSerialQueue } from '@core/scheduling/serialQueue';

import type { FollowContext } from './followContext';
import { logRejection } from './logRejection';
import { createInterruptedNotification } from './notificationContent';

const INTERRUPTION_TIMEOUT_S = 180;
const POSTPONE_INTERVAL_MS = 60_000;

export type InterruptionWatchdog = ReturnType<typeof createInterruptionWatchdog>;

/**
 * Keeps "Alerts interrupted" scheduled a few minutes ahead. The system shows it when usable fixes
 * stop arriving, even if the process has ended.
 */
export function createInterruptionWatchdog(context: FollowContext) {
  const { alerts, settings, permissions } = context;
  const enqueue = createSerialQueue();
  let scheduledAtMs: number | null = null;

  function scheduleNotification(): Promise<void> {
    scheduledAtMs = Date.now();
    const notification = createInterruptedNotification(context);
    return logRejection(
      'schedule the interruption notification',
      enqueue(async () => {
        await alerts.scheduleNotification(notification, INTERRUPTION_TIMEOUT_S);
        await alerts.dismissNotification('interrupted');
      }),
    );
  }

  /** Call it for each fix that the off-track rule has checked. */
  async function postponeNotification(): Promise<void> {
    const isTaskExpected =
      settings.getState().settings.alertsEnabled &&
      (permissions.getState().permissions?.backgroundLocation ?? 'granted') === 'granted';
    // The absolute value covers a clock that was set back.
    const isDue =
      scheduledAtMs === null || Math.abs(Date.now() - scheduledAtMs) >= POSTPONE_INTERVAL_MS;
    if (isTaskExpected && isDue) await scheduleNotification();
  }

  function cancelNotification(): Promise<void> {
    scheduledAtMs = null;
    return logRejection(
      'cancel the interruption notification',
      enqueue(async () => {
        await alerts.cancelScheduledNotification('interrupted');
        await alerts.dismissNotification('interrupted');
      }),
    );
  }

  // The scheduled content follows the language and the two toggles.
  settings.subscribe(() => {
    if (scheduledAtMs !== null) void scheduleNotification();
  });

  return { scheduleNotification, postponeNotification, cancelNotification };
}
