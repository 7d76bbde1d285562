import type { FakeLocationService } from '@dev/fakes/fakeLocationService';
import type { FollowStore } from '@state/follow/followStore';

import { conditionsStore } from './conditions';
import {
  clampToTrack,
  createSimulatedFix,
  getSimulatedHeadingDeg,
  getSpeedMps,
} from './simulatedFix';

const FIX_INTERVAL_S = 1;
const IDLE_HEADING_DEG = 20;

/** Starts each follow at the track's start, and keeps the position when the follow is reversed. */
function updateRoute({ status, track }: ReturnType<FollowStore['getState']>): void {
  if (status === 'idle') conditionsStore.setState({ route: null, isWalking: false, offset: null });
  if (!track) return;
  const { route, distanceM, isWalkingBackwards } = conditionsStore.getState();
  const newRoute = { trackId: track.id, isReversed: track.isReversed };
  if (route?.trackId !== track.id) {
    conditionsStore.setState({ route: newRoute, distanceM: 0 });
  } else if (route.isReversed !== track.isReversed) {
    conditionsStore.setState({
      route: newRoute,
      distanceM: track.distanceM - distanceM,
      isWalkingBackwards: !isWalkingBackwards && distanceM < track.distanceM && distanceM > 0,
    });
  }
}

/** Moves the simulated user along the followed track and emits one fix a second. */
export function startLocationSimulation(location: FakeLocationService, follow: FollowStore): void {
  function advancePosition(): void {
    const { track } = follow.getState();
    const conditions = conditionsStore.getState();
    if (!track || !conditions.isWalking) return;
    const direction = conditions.isWalkingBackwards ? -1 : 1;
    const targetM = conditions.distanceM + direction * getSpeedMps(conditions) * FIX_INTERVAL_S;
    const distanceM = clampToTrack(track, targetM);
    conditionsStore.setState({ distanceM, isWalking: distanceM === targetM });
  }

  function emitSensorValues(): void {
    const { status, track } = follow.getState();
    const conditions = conditionsStore.getState();
    if (status === 'loading' || conditions.gpsSignal === 'lost') return;
    location.emitHeading(track ? getSimulatedHeadingDeg(conditions, track) : IDLE_HEADING_DEG);
    void location.emitFix(createSimulatedFix(conditions, track, Date.now()));
  }

  follow.subscribe((state, previousState) => {
    if (state.track !== previousState.track) updateRoute(state);
  });
  setInterval(() => {
    advancePosition();
    emitSensorValues();
  }, FIX_INTERVAL_S * 1000);
}
