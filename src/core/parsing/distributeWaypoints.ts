import {
  getBoundsCenter,
  getDistanceM,
  unwrapLon,
  type Bounds,
  type LatLon,
} from '@core/geo/coordinates';
import type { Checkpoint } from '@core/scheduling/checkpoint';
import { buildSpatialIndex, findNearestMatch, type SpatialIndex } from '@core/track/spatialIndex';
import type { TrackDraft, Waypoint } from '@core/track/track';

const NEAR_DISTANCE_M = 500;

interface Recipient {
  draft: TrackDraft;
  index: SpatialIndex;
  waypoints: Waypoint[];
}

function getDistanceToBoundsM(position: LatLon, bounds: Bounds): number {
  const [minLon, minLat, maxLon, maxLat] = bounds;
  const lon = unwrapLon(position.lon, getBoundsCenter(bounds).lon);
  return getDistanceM(position, {
    lat: Math.min(maxLat, Math.max(minLat, position.lat)),
    lon: Math.min(maxLon, Math.max(minLon, lon)),
  });
}

function findRecipients(waypoint: Waypoint, recipients: Recipient[]): Recipient[] {
  // Bounding boxes rule out most tracks without a query of their index.
  const candidates = recipients
    .map((recipient) => ({
      recipient,
      boundsDistanceM: getDistanceToBoundsM(waypoint, recipient.draft.statistics.bounds),
    }))
    .sort((first, second) => first.boundsDistanceM - second.boundsDistanceM);
  const nearRecipients: Recipient[] = [];
  let nearest = { recipient: recipients[0]!, distanceM: Infinity };
  for (const { recipient, boundsDistanceM } of candidates) {
    if (boundsDistanceM > Math.max(NEAR_DISTANCE_M, nearest.distanceM)) break;
    const distanceM = findNearestMatch(recipient.index, waypoint).deviationM;
    if (distanceM <= NEAR_DISTANCE_M) nearRecipients.push(recipient);
    if (distanceM < nearest.distanceM) nearest = { recipient, distanceM };
  }
  return nearRecipients.length > 0 ? nearRecipients : [nearest.recipient];
}

/** Gives each waypoint to every draft that passes near it, or else to the nearest draft. */
export async function distributeWaypoints(
  drafts: TrackDraft[],
  waypoints: Waypoint[],
  checkpoint: Checkpoint,
): Promise<TrackDraft[]> {
  if (waypoints.length === 0) return drafts;
  const recipients: Recipient[] = [];
  for (const draft of drafts) {
    const index = await buildSpatialIndex(draft.content.geometry, checkpoint);
    recipients.push({ draft, index, waypoints: [] });
  }
  for (const waypoint of waypoints) {
    for (const recipient of findRecipients(waypoint, recipients)) {
      recipient.waypoints.push(waypoint);
    }
    await checkpoint();
  }
  return recipients.map((recipient) => ({
    ...recipient.draft,
    content: { ...recipient.draft.content, waypoints: recipient.waypoints },
  }));
}
