import type { Climb, PreparedTrack } from '@core/track/preparedTrack';
import type { Waypoint } from '@core/track/track';

export type ItineraryEntry = { distanceM: number } & (
  | { kind: 'climb'; climb: Climb; climbNumber: number }
  | { kind: 'waypoint'; waypoint: Waypoint; deviationM: number }
);

/** Returns the climbs and waypoint passes in the order in which the user meets them. */
export function listItineraryEntries(track: PreparedTrack): ItineraryEntry[] {
  const passes = track.waypointPasses.map((pass): ItineraryEntry => ({
    kind: 'waypoint',
    ...pass,
  }));
  const climbs = track.climbs.map((climb, index): ItineraryEntry => ({
    kind: 'climb',
    distanceM: climb.startM,
    climb,
    climbNumber: index + 1,
  }));
  return [...passes, ...climbs].sort((first, second) => first.distanceM - second.distanceM);
}
