import type { Fix } from '@core/follow/fix';
import { createSerialQueue } from '@core/scheduling/serialQueue';
import type { Unsubscribe } from '@services/subscription';

import type { FollowContext } from './followContext';
import { logRejection } from './logRejection';
import type { PositionPublisher } from './positionPublisher';

/** Returns a function that starts or stops one watch. A failed start is retried at the next call. */
function createWatchSwitch(name: string, startWatch: () => Promise<Unsubscribe>) {
  const enqueue = createSerialQueue();
  let stopWatch: Unsubscribe | null = null;

  async function applyState(shouldRun: boolean): Promise<void> {
    if (shouldRun) {
      stopWatch ??= await startWatch();
    } else {
      stopWatch?.();
      stopWatch = null;
    }
  }

  return (shouldRun: boolean) =>
    logRejection(
      `switch the ${name} watch`,
      enqueue(() => applyState(shouldRun)),
    );
}

/** Reconciles what runs only while the app is active: the two watches and keep-awake. */
export function createForegroundController(
  { location, system, runtime, settings, permissions }: FollowContext,
  { publisher, onFix }: { publisher: PositionPublisher; onFix(fix: Fix): void },
) {
  const switchFixWatch = createWatchSwitch('position', () => location.watchFixes(onFix));
  const switchHeadingWatch = createWatchSwitch('heading', () =>
    location.watchHeading(publisher.setCompassHeading),
  );
  let isScreenKeptOn = false;

  async function reconcile(): Promise<void> {
    const { follow, isAppActive, isMapVisible } = runtime.getState();
    const isFollowing = follow.status === 'active';

    const shouldKeepScreenOn =
      isFollowing && isAppActive && isMapVisible && settings.getState().settings.keepScreenOn;
    if (shouldKeepScreenOn !== isScreenKeptOn) {
      isScreenKeptOn = shouldKeepScreenOn;
      system.setKeepScreenOn(shouldKeepScreenOn);
    }

    const access = permissions.getState().permissions;
    const canWatch =
      isAppActive && access?.foregroundLocation === 'granted' && access.areLocationServicesEnabled;
    const shouldWatchFixes = canWatch && (isMapVisible || isFollowing);
    publisher.setWatching(shouldWatchFixes);
    await Promise.all([
      switchFixWatch(shouldWatchFixes),
      switchHeadingWatch(canWatch && isMapVisible),
    ]);
  }

  for (const store of [runtime, settings, permissions]) store.subscribe(() => void reconcile());

  return { reconcile };
}
