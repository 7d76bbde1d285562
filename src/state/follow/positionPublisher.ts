import type { Fix } from '@core/follow/fix';
import type { FollowSession } from '@core/follow/followSession';
import { MAX_ACCURACY_TOLERANCE_M } from '@core/follow/offTrackAlert';
import type { Motion } from '@core/follow/speed';

import type { FollowContext } from './followContext';
import type { GpsStatus } from './positionStore';

/** Four missed fixes at the slowest cadence. */
const GPS_LOST_TIMEOUT_MS = 20_000;

const MIN_HEADING_INTERVAL_MS = 200;
const MIN_HEADING_CHANGE_DEG = 3;

export type PositionPublisher = ReturnType<typeof createPositionPublisher>;

/** The only writer of the position store. It holds changes back while the app is not active. */
export function createPositionPublisher({ runtime, position }: FollowContext) {
  let session: FollowSession | null = null;
  let motion: Motion | null = null;
  let motionAtMs = -Infinity;
  let compassHeadingDeg: number | null = null;
  let latestCompassHeadingDeg = 0;
  let headingTimer: ReturnType<typeof setTimeout> | null = null;
  let isWatching = false;
  /** Separates `lost` from `waiting`: whether this watch has had a recent fix. */
  let hasAcquiredFix = false;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function getGpsStatus(recentFix: Fix | undefined): GpsStatus {
    if (!isWatching) return 'off';
    if (recentFix === undefined) return hasAcquiredFix ? 'lost' : 'waiting';
    // Weak means that the off-track rule no longer allows for the whole error of the fix.
    return (recentFix.accuracyM ?? 0) > MAX_ACCURACY_TOLERANCE_M ? 'weak' : 'good';
  }

  function publish(): void {
    clearTimeout(expiryTimer);
    if (!runtime.getState().isAppActive) return;
    const remainingMs = motionAtMs + GPS_LOST_TIMEOUT_MS - Date.now();
    const recentMotion = isWatching && remainingMs > 0 ? motion : null;
    if (recentMotion !== null) {
      hasAcquiredFix = true;
      expiryTimer = setTimeout(publish, remainingMs);
    }
    position.setState({
      fix: motion?.lastFix ?? null,
      speedMps: recentMotion?.speedMps ?? null,
      headingDeg: recentMotion?.courseDeg ?? compassHeadingDeg,
      gpsStatus: getGpsStatus(recentMotion?.lastFix),
      session,
    });
  }

  function setSession(newSession: FollowSession | null): void {
    if (newSession === session) return;
    session = newSession;
    publish();
  }

  function setMotion(newMotion: Motion): void {
    motion = newMotion;
    motionAtMs = Date.now();
    publish();
  }

  /** Publishes the latest reading, then waits out the interval before it looks at the next. */
  function publishCompassHeading(): void {
    headingTimer = null;
    const isSmallChange =
      compassHeadingDeg !== null &&
      Math.abs(((latestCompassHeadingDeg - compassHeadingDeg + 540) % 360) - 180) <
        MIN_HEADING_CHANGE_DEG;
    if (isSmallChange) return;
    compassHeadingDeg = latestCompassHeadingDeg;
    headingTimer = setTimeout(publishCompassHeading, MIN_HEADING_INTERVAL_MS);
    publish();
  }

  function setCompassHeading(headingDeg: number): void {
    latestCompassHeadingDeg = headingDeg;
    if (headingTimer === null) publishCompassHeading();
  }

  function setWatching(newIsWatching: boolean): void {
    if (newIsWatching === isWatching) return;
    isWatching = newIsWatching;
    hasAcquiredFix = false;
    publish();
  }

  runtime.subscribe(({ isAppActive }, previous) => {
    if (isAppActive !== previous.isAppActive) publish();
  });

  return { setSession, setMotion, setCompassHeading, setWatching };
}
