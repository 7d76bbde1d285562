import { PROFILE_CADENCES } from '@core/follow/fixFilter';
import { createSerialQueue } from '@core/scheduling/serialQueue';
import type { BackgroundTaskOptions } from '@services/locationService';

import type { FollowContext } from './followContext';
import type { InterruptionWatchdog } from './interruptionWatchdog';
import { logRejection } from './logRejection';

type TaskPlan =
  | { action: 'keep' }
  | { action: 'stop'; isUserAware: boolean }
  | { action: 'run'; options: BackgroundTaskOptions; areLocationServicesEnabled: boolean };

function getTaskPlan(context: FollowContext): TaskPlan {
  const { follow, isAppActive } = context.runtime.getState();
  const { permissions } = context.permissions.getState();
  if (follow.status === 'idle' || !context.settings.getState().settings.alertsEnabled) {
    return { action: 'stop', isUserAware: true };
  }
  // A read that is pending or has failed says nothing about what the user expects.
  if (follow.status !== 'active' || permissions === null) return { action: 'keep' };
  if (
    permissions.foregroundLocation !== 'granted' ||
    permissions.backgroundLocation !== 'granted'
  ) {
    return { action: 'stop', isUserAware: isAppActive };
  }
  return {
    action: 'run',
    areLocationServicesEnabled: permissions.areLocationServicesEnabled,
    options: {
      intervalMs: PROFILE_CADENCES[follow.track.profile].intervalMs,
      notificationTitle: context.i18n.t('notification.followingTitle', {
        name: follow.summary.name,
      }),
      notificationBody: context.i18n.t('notification.followingBody'),
    },
  };
}

/** The only caller that starts and stops the background task. */
export function createBackgroundTaskController(
  context: FollowContext,
  watchdog: InterruptionWatchdog,
) {
  const { location, runtime, settings, permissions, i18n } = context;
  const enqueue = createSerialQueue();
  /** The last applied plan as JSON. Null makes the next reconciliation apply its plan again. */
  let appliedPlanJson: string | null = null;
  /** False in a headless start, where the task is already running and Android refuses a start. */
  let hasBeenActive = runtime.getState().isAppActive;

  async function startTask(options: BackgroundTaskOptions): Promise<void> {
    try {
      await location.startBackgroundTask(options);
      permissions.setState({ hasBackgroundTaskFailed: false });
    } catch {
      permissions.setState({ hasBackgroundTaskFailed: true });
    }
  }

  async function applyPlan(): Promise<void> {
    const plan = getTaskPlan(context);
    const planJson = JSON.stringify(plan);
    if (plan.action === 'keep' || planJson === appliedPlanJson) return;

    if (plan.action === 'stop') {
      // A task that ends without the user's knowledge is an interruption.
      if (plan.isUserAware) await watchdog.cancelNotification();
      permissions.setState({ hasBackgroundTaskFailed: false });
      await location.stopBackgroundTask();
      appliedPlanJson = planJson;
    } else if (hasBeenActive) {
      appliedPlanJson = planJson;
      // Scheduled first, so that a task that cannot start is reported too.
      await watchdog.scheduleNotification();
      if (plan.areLocationServicesEnabled) await startTask(plan.options);
    }
  }

  function reconcile(): Promise<void> {
    return logRejection('reconcile the background task', enqueue(applyPlan));
  }

  runtime.subscribe(({ isAppActive }, previous) => {
    // The system may have ended the task while the app was away; a new start restores it.
    if (isAppActive && !previous.isAppActive) {
      hasBeenActive = true;
      appliedPlanJson = null;
    }
    void reconcile();
  });
  permissions.subscribe((state, previous) => {
    if (state.permissions === previous.permissions) return;
    if (state.hasBackgroundTaskFailed && runtime.getState().isAppActive) appliedPlanJson = null;
    void reconcile();
  });
  settings.subscribe(() => void reconcile());
  i18n.on('languageChanged', () => void reconcile());

  return { reconcile };
}
