import { NO_CLOCK_OFFSET, updateClockOffset } from '@core/follow/clockOffset';
import type { Fix } from '@core/follow/fix';
import { isFixDue, isUsableFix } from '@core/follow/fixFilter';
import { updateMotion, type Motion } from '@core/follow/speed';
import { updateFollowSession } from '@core/follow/updateFollowSession';
import type { PreparedTrack } from '@core/track/preparedTrack';

import type { AlertDelivery } from './alertDelivery';
import type { FollowContext } from './followContext';
import type { InterruptionWatchdog } from './interruptionWatchdog';
import type { PositionPublisher } from './positionPublisher';
import type { SessionHolder } from './sessionHolder';

/** An accuracy radius this large suggests that the permission is for approximate location. */
const APPROXIMATE_ACCURACY_M = 1000;

interface PipelineParts {
  sessions: SessionHolder;
  publisher: PositionPublisher;
  alertDelivery: AlertDelivery;
  watchdog: InterruptionWatchdog;
}

/** Takes the fixes of both the watch and the background task. The caller serializes the calls. */
export function createFixPipeline(
  { runtime, settings, permissions }: FollowContext,
  { sessions, publisher, alertDelivery, watchdog }: PipelineParts,
) {
  let motion: Motion | null = null;
  let clockOffset = NO_CLOCK_OFFSET;

  /** Returns `fixes` in time order, with their timestamps on the phone's clock. */
  function alignFixes(fixes: Fix[], nowMs: number): Fix[] {
    const sortedFixes = [...fixes].sort((first, second) => first.timestamp - second.timestamp);
    const newestFix = sortedFixes.at(-1);
    if (newestFix) clockOffset = updateClockOffset(clockOffset, newestFix, nowMs);
    return sortedFixes.map((fix) => ({ ...fix, timestamp: fix.timestamp + clockOffset.offsetMs }));
  }

  /** Filters `fixes` by validity and cadence, and adds those that pass to `motion`. */
  function acceptFixes(fixes: Fix[], track: PreparedTrack | null): Fix[] {
    const session = sessions.getSession();
    const profile = track?.profile ?? settings.getState().settings.defaultProfile;
    const nowMs = Date.now();
    // A follow takes its first fix without waiting for the cadence.
    let lastDueFix = session?.lastFix === null ? null : (motion?.lastFix ?? null);
    const acceptedFixes: Fix[] = [];
    for (const fix of alignFixes(fixes, nowMs)) {
      const lastFixAt = motion?.lastFix.timestamp ?? session?.lastFixAt ?? null;
      if (!isUsableFix(fix, lastFixAt, nowMs) || !isFixDue(fix, lastDueFix, profile)) continue;
      motion = updateMotion(motion, fix);
      lastDueFix = fix;
      acceptedFixes.push(fix);
    }
    return acceptedFixes;
  }

  async function checkLocationPrecise(fixes: Fix[]): Promise<boolean> {
    const known = permissions.getState().permissions;
    const looksPrecise = fixes.every(({ accuracyM }) => (accuracyM ?? 0) < APPROXIMATE_ACCURACY_M);
    // A headless start has not checked yet, and iOS can change the precision of a running task.
    const isOutdated =
      known === null ||
      (!runtime.getState().isAppActive && looksPrecise !== known.isLocationPrecise);
    if (isOutdated) await permissions.getState().refreshPermissions();
    return permissions.getState().permissions?.isLocationPrecise ?? true;
  }

  async function applyFixes(fixes: Fix[], track: PreparedTrack): Promise<void> {
    let session = sessions.getSession();
    if (session === null) return;
    const { thresholdM } = settings.getState().settings;
    let isAlertPending = false;
    for (const fix of fixes) {
      const update = updateFollowSession(session, fix, track, { thresholdM });
      session = update.session;
      // A batch raises at most one alert, and none when it ends back on the track.
      isAlertPending = session.offTrack && (isAlertPending || update.shouldAlert);
    }
    // Side by side, so that slow storage does not delay the alert.
    await Promise.all([
      sessions.setSession(session),
      isAlertPending && session.guidance !== null && alertDelivery.deliverAlert(session.guidance),
      watchdog.postponeNotification(),
    ]);
  }

  async function processFixes(fixes: Fix[]): Promise<void> {
    const { follow } = runtime.getState();
    const track = follow.status === 'active' ? follow.track : null;
    const acceptedFixes = acceptFixes(fixes, track);
    if (motion === null || acceptedFixes.length === 0) return;
    const isLocationPrecise = await checkLocationPrecise(acceptedFixes);
    publisher.setMotion(motion);
    // The error of an approximate fix far exceeds the rule's tolerance, so it would always alert.
    if (track !== null && isLocationPrecise) await applyFixes(acceptedFixes, track);
  }

  return { processFixes };
}
