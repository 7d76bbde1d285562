import type { Bounds } from '@core/geo/coordinates';
import type { MapStyleId } from '@core/map/mapStyles';
import type { PreparedTrack } from '@core/track/preparedTrack';
import type { Profile } from '@core/track/track';

import { getLineBoxes } from './corridor';
import type { DownloadPlan, DownloadRefusal, RegionShape } from './offlineRegion';
import { mergeBounds, normalizeBounds, padBounds, splitAtAntimeridian } from './packBounds';
import { estimateDownload } from './tileEstimate';

export const MAX_DOWNLOAD_BYTES = 500_000_000;
/** Left free so that the system and the app's own records can still write. */
export const RESERVED_FREE_BYTES = 50_000_000;

export const MARGIN_M = 2000;
/** Covers the distance between the track's points and the boxes of `getLineBoxes`. */
const SIMPLIFICATION_ALLOWANCE_M = 100;
const MAX_OFFLINE_ZOOMS: Record<Profile, number> = { hiking: 16, cycling: 14 };
/** Smaller boxes fit the line more closely but make more packs. Deeper zooms justify them. */
const CORRIDOR_BOX_SIDES_M: Record<Profile, number> = { hiking: 4000, cycling: 8000 };
/** Boxes grow on very long tracks to keep their number, and the planning time, near this bound. */
const MAX_CORRIDOR_BOX_COUNT = 200;

export function getMaxOfflineZoom(profile: Profile): number {
  return MAX_OFFLINE_ZOOMS[profile];
}

export function planBoxDownload(
  trackBounds: Bounds,
  styleId: MapStyleId,
  profile: Profile,
): DownloadPlan {
  return createPlan('box', [padBounds(trackBounds, MARGIN_M)], styleId, profile);
}

export function planCorridorDownload(
  track: PreparedTrack,
  styleId: MapStyleId,
  profile: Profile,
): DownloadPlan {
  const boxSideM = Math.max(
    CORRIDOR_BOX_SIDES_M[profile],
    track.distanceM / MAX_CORRIDOR_BOX_COUNT,
  );
  // The margins of two segments already cover a gap of up to twice the margin.
  const boxes = getLineBoxes(track, boxSideM, 2 * MARGIN_M).map((box) =>
    padBounds(box, MARGIN_M + SIMPLIFICATION_ALLOWANCE_M),
  );
  return createPlan('corridor', boxes, styleId, profile);
}

export function getDownloadRefusal(
  plan: DownloadPlan,
  freeByteCount: number,
): DownloadRefusal | null {
  if (plan.estimatedBytes > MAX_DOWNLOAD_BYTES) return 'tooLarge';
  if (plan.estimatedBytes + RESERVED_FREE_BYTES > freeByteCount) return 'noSpace';
  return null;
}

function createPlan(
  shape: RegionShape,
  boxes: Bounds[],
  styleId: MapStyleId,
  profile: Profile,
): DownloadPlan {
  const zoomRange = { minZoom: 0, maxZoom: getMaxOfflineZoom(profile) };
  const packAreas = boxes.flatMap(splitAtAntimeridian).map((bounds) => ({ bounds, ...zoomRange }));
  return {
    shape,
    styleId,
    bounds: normalizeBounds(boxes.reduce(mergeBounds)),
    ...zoomRange,
    packAreas,
    ...estimateDownload(packAreas, styleId),
  };
}
