import { createStore, type StoreApi } from 'zustand';

import type { Fix } from '@core/follow/fix';
import { dismissReverseOffer, muteFollowSession } from '@core/follow/followSession';
import { createSerialQueue } from '@core/scheduling/serialQueue';
import type { PreparedTrack } from '@core/track/preparedTrack';

import { createAlertDelivery } from './alertDelivery';
import { createBackgroundTaskController } from './backgroundTaskController';
import { createFixPipeline } from './fixPipeline';
import { createFollowContext, type FollowDependencies, type FollowServices } from './followContext';
import { createFollowLifecycle } from './followLifecycle';
import { createForegroundController } from './foregroundController';
import { createInterruptionWatchdog } from './interruptionWatchdog';
import { logRejection } from './logRejection';
import { createPositionPublisher } from './positionPublisher';
import { createSessionHolder } from './sessionHolder';

/** The follow as the screens see it. Per-fix values are in the position store. No action rejects. */
interface FollowState {
  /** `failed` means that the followed track, or the stored follow (no `trackId`), could not be read. */
  status: 'idle' | 'loading' | 'active' | 'failed';
  trackId: string | null;
  /** Oriented in the follow's direction. Null unless `status` is `active`. */
  track: PreparedTrack | null;
  /** True once the user taps a notification, until the screens call `acknowledgeMapRequest`. */
  isMapRequested: boolean;
  /** Restores the stored follow, if any. Call it again to retry after `failed`. */
  resumeFollow(): Promise<void>;
  /** Follows a track in its library direction. A follow of that track continues unless it arrived. */
  startFollow(trackId: string): Promise<void>;
  stopFollow(): Promise<void>;
  /** Swaps the follow's direction. It serves both Reverse and Follow back. */
  reverseFollow(): Promise<void>;
  dismissReverseOffer(): void;
  muteAlert(): Promise<void>;
  /** Plays the foreground alert with the current vibration and beep settings. */
  testAlert(): void;
  /** With no follow, location runs only while the Map tab is visible. */
  setMapVisible(isVisible: boolean): void;
  acknowledgeMapRequest(): void;
  /** The background task's entry point. It loads what it needs, so it works in a headless start. */
  processBackgroundFixes(fixes: Fix[]): Promise<void>;
}

export type FollowStore = StoreApi<FollowState>;

export function createFollowStore(
  services: FollowServices,
  dependencies: FollowDependencies,
): FollowStore {
  const context = createFollowContext(services, dependencies);
  const { runtime, library } = context;
  const alertDelivery = createAlertDelivery(context);
  const watchdog = createInterruptionWatchdog(context);
  const publisher = createPositionPublisher(context);
  const sessions = createSessionHolder(context, { alertDelivery, publisher });
  const lifecycle = createFollowLifecycle(context, sessions);
  const pipeline = createFixPipeline(context, { sessions, publisher, alertDelivery, watchdog });
  const backgroundTask = createBackgroundTaskController(context, watchdog);
  const foreground = createForegroundController(context, {
    publisher,
    onFix: (fix) => void enqueueJob(() => pipeline.processFixes([fix])),
  });

  // Fixes and actions share one queue, so each sees the result of the one before it.
  const queue = createSerialQueue();

  function enqueueJob(job: () => Promise<void>): Promise<void> {
    return logRejection('run a follow job', queue(job));
  }

  /** Resolves once the watches and the background task match the result of `job`. */
  async function runAction(job: () => Promise<void>): Promise<void> {
    await enqueueJob(job);
    await Promise.all([foreground.reconcile(), backgroundTask.reconcile()]);
  }

  const store = createStore<FollowState>((set, get) => ({
    status: 'idle',
    trackId: null,
    track: null,
    isMapRequested: false,
    resumeFollow: () => runAction(lifecycle.resumeFollow),
    startFollow: (trackId) => runAction(() => lifecycle.startFollow(trackId)),
    stopFollow: () => runAction(lifecycle.stopFollow),
    async reverseFollow() {
      // The direction is chosen before queuing, so that a double tap reverses once.
      const { track } = get();
      if (track !== null)
        await runAction(() => lifecycle.setDirection(track.id, !track.isReversed));
    },
    dismissReverseOffer: () => void enqueueJob(() => sessions.updateSession(dismissReverseOffer)),
    muteAlert: () =>
      runAction(async () => {
        await lifecycle.resumeFollow();
        await sessions.updateSession(muteFollowSession);
      }),
    testAlert: () => void alertDelivery.playSignals(),
    setMapVisible: (isMapVisible) => runtime.setState({ isMapVisible }),
    acknowledgeMapRequest: () => set({ isMapRequested: false }),
    processBackgroundFixes: (fixes) =>
      runAction(async () => {
        // On screen, a failed follow waits for the user's retry instead of reloading at each fix.
        const isAwaitingRetry = get().status === 'failed' && runtime.getState().isAppActive;
        if (!isAwaitingRetry) await lifecycle.resumeFollow();
        await pipeline.processFixes(fixes);
      }),
  }));

  runtime.subscribe(({ follow, isAppActive }, previous) => {
    if (follow !== previous.follow && follow.status !== 'unknown') {
      store.setState({
        status: follow.status,
        trackId: follow.status === 'idle' ? null : follow.trackId,
        track: follow.status === 'active' ? follow.track : null,
      });
    }
    if (isAppActive && !previous.isAppActive && follow.status === 'failed') {
      void runAction(lifecycle.resumeFollow);
    }
  });
  library.subscribe(({ tracks }, previous) => {
    if (tracks !== previous.tracks) void runAction(lifecycle.syncWithLibrary);
  });
  services.alerts.subscribeToNotificationActions((action) => {
    if (action === 'open') store.setState({ isMapRequested: true });
    else void store.getState().muteAlert();
  });
  return store;
}
