import type { PreparedTrack, TrackInterval } from '@core/track/preparedTrack';
import type { Waypoint } from '@core/track/track';
import { getTrackInterval } from '@core/track/trackQueries';

/** What lies ahead. Every interval starts at the user's progress. */
export interface Outlook {
  nextWaypoint: { waypoint: Waypoint; interval: TrackInterval } | null;
  /** `climbNumber` starts at 1. */
  currentClimb: { climbNumber: number; climbCount: number; interval: TrackInterval } | null;
}

export function getOutlook(track: PreparedTrack, progressM: number): Outlook {
  const getIntervalTo = (distanceM: number) => getTrackInterval(track, progressM, distanceM);
  const pass = track.waypointPasses.find(({ distanceM }) => distanceM > progressM);
  const climb = track.climbs.find(({ startM, endM }) => startM <= progressM && progressM < endM);
  return {
    nextWaypoint: pass
      ? { waypoint: pass.waypoint, interval: getIntervalTo(pass.distanceM) }
      : null,
    currentClimb: climb
      ? {
          climbNumber: track.climbs.indexOf(climb) + 1,
          climbCount: track.climbs.length,
          interval: getIntervalTo(climb.endM),
        }
      : null,
  };
}
