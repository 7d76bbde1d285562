import { PROFILE_CADENCES } from '@core/follow/fixFilter';
import { createSerialQueue } from '@core/scheduling/serialQueue';
import type { Language } from '@core/settings/settings';
import type { Profile } from '@core/track/track';

import type { FollowContext } from './followContext';
import type { InterruptionWatchdog } from './interruptionWatchdog';
import { logRejection } from './logRejection';

/** A change to any field restarts the task. */
interface RunPlan {
  action: 'run';
  trackName: string;
  profile: Profile;
  language: Language;
  areLocationServicesEnabled: boolean;
}

type TaskPlan = { action: 'keep' } | { action: 'stop'; isUserAware: boolean } | RunPlan;

function getTaskPlan(context: FollowContext): TaskPlan {
  const { follow, isAppActive } = context.runtime.getState();
  const { permissions } = context.permissions.getState();
  const { alertsEnabled, language } = context.settings.getState().settings;
  if (follow.status === 'idle' || !alertsEnabled) return { action: 'stop', isUserAware: true };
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
    trackName: follow.summary.name,
    profile: follow.track.profile,
    language,
    areLocationServicesEnabled: permissions.areLocationServicesEnabled,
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

  async function startTask({ trackName, profile }: RunPlan): Promise<void> {
    try {
      await location.startBackgroundTask({
        intervalMs: PROFILE_CADENCES[profile].intervalMs,
        notificationTitle: i18n.t('notification.followingTitle', { name: trackName }),
        notificationBody: i18n.t('notification.followingBody'),
      });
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
      if (plan.areLocationServicesEnabled) await startTask(plan);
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

  return { reconcile };
}
