import { getDistanceM, unwrapLon, type Bounds, type LatLon } from '@core/geo/coordinates';
import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';

import { getLastValue } from './distanceSeries';
import { computeElevationGain } from './elevationGain';
import { collectElevationRuns } from './elevationRuns';
import { buildSmoothedProfile, type SmoothedProfile } from './smoothedProfile';
import { estimateDurations } from './timeEstimates';
import type { Profile, TrackGeometry, TrackStatistics } from './track';
import { getTotalDistanceM, POSITION_UNITS_PER_DEGREE } from './trackGeometry';
import { createTrackOutline } from './trackOutline';

const MAX_LOOP_GAP_M = 100;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** `geometry` must hold at least one point. */
export async function computeTrackStatistics(
  geometry: TrackGeometry,
  checkpoint: Checkpoint,
): Promise<TrackStatistics> {
  const pointCount = geometry.lats.length;
  const distanceM = getTotalDistanceM(geometry);
  const start = getPoint(geometry, 0);
  const end = getPoint(geometry, pointCount - 1);
  const bounds = await computeBounds(geometry, checkpoint);
  const elevationRuns = await collectElevationRuns(geometry, checkpoint);
  const elevationRange = await findRange(geometry.elevationsM, checkpoint);
  const { gainM, lossM } = await computeElevationGain(elevationRuns, checkpoint);
  const smoothedProfile = await buildSmoothedProfile(elevationRuns, distanceM, checkpoint);
  const timeRange = await findRange(geometry.timesMs, checkpoint);
  // Planners stamp every point with the export time, which is not a recording.
  const isRecorded = timeRange !== null && timeRange.max > timeRange.min;
  return {
    pointCount,
    distanceM,
    gapDistanceM: await computeGapDistanceM(geometry, checkpoint),
    gainM: elevationRange ? gainM : null,
    lossM: elevationRange ? lossM : null,
    minEleM: elevationRange?.min ?? null,
    maxEleM: elevationRange?.max ?? null,
    isLoop: getDistanceM(start, end) <= MAX_LOOP_GAP_M,
    bounds,
    start,
    end,
    outline: await createTrackOutline(geometry, bounds, checkpoint),
    estimatedDurationsS: {
      hiking: await estimateBothDirections(smoothedProfile, 'hiking', checkpoint),
      cycling: await estimateBothDirections(smoothedProfile, 'cycling', checkpoint),
    },
    recordedAt: isRecorded ? new Date(timeRange.min).toISOString() : null,
    recordedDurationS: isRecorded ? (timeRange.max - timeRange.min) / 1000 : null,
    fingerprint: await computeFingerprint(geometry, checkpoint),
  };
}

function getPoint({ lats, lons }: TrackGeometry, index: number): LatLon {
  return { lat: lats[index]!, lon: lons[index]! };
}

/** Ignores NaN, and returns null when the column holds nothing else. */
async function findRange(column: Float64Array, checkpoint: Checkpoint) {
  let min = Infinity;
  let max = -Infinity;
  await forEachRange(0, column.length, checkpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      const value = column[index]!;
      if (value < min) min = value;
      if (value > max) max = value;
    }
  });
  return min <= max ? { min, max } : null;
}

async function computeBounds({ lats, lons }: TrackGeometry, checkpoint: Checkpoint) {
  const continuousLons = lons.slice();
  await forEachRange(1, lons.length, checkpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      continuousLons[index] = unwrapLon(lons[index]!, continuousLons[index - 1]!);
    }
  });
  const latRange = (await findRange(lats, checkpoint))!;
  const lonRange = (await findRange(continuousLons, checkpoint))!;
  const lonShift = lonRange.min < -180 ? 360 : 0;
  const bounds: Bounds =
    lonRange.max - lonRange.min >= 360
      ? [-180, latRange.min, 180, latRange.max]
      : [lonRange.min + lonShift, latRange.min, lonRange.max + lonShift, latRange.max];
  return bounds;
}

async function computeGapDistanceM(geometry: TrackGeometry, checkpoint: Checkpoint) {
  const { segmentStartIndices } = geometry;
  let gapDistanceM = 0;
  await forEachRange(1, segmentStartIndices.length, checkpoint, (start, end) => {
    for (const index of segmentStartIndices.slice(start, end)) {
      gapDistanceM += getDistanceM(getPoint(geometry, index - 1), getPoint(geometry, index));
    }
  });
  return gapDistanceM;
}

async function estimateBothDirections(
  smoothedProfile: SmoothedProfile,
  profile: Profile,
  checkpoint: Checkpoint,
) {
  return {
    forward: getLastValue(await estimateDurations(smoothedProfile, profile, 1, checkpoint)),
    reversed: getLastValue(await estimateDurations(smoothedProfile, profile, -1, checkpoint)),
  };
}

/** The point count, then an FNV-style hash of each coordinate column at stored precision. */
async function computeFingerprint({ lats, lons }: TrackGeometry, checkpoint: Checkpoint) {
  const hashes = [await hashColumn(lats, checkpoint), await hashColumn(lons, checkpoint)];
  return [lats.length, ...hashes].map((value) => value.toString(36)).join('-');
}

async function hashColumn(degrees: Float64Array, checkpoint: Checkpoint): Promise<number> {
  let hash = FNV_OFFSET_BASIS;
  await forEachRange(0, degrees.length, checkpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      hash = Math.imul(hash ^ Math.round(degrees[index]! * POSITION_UNITS_PER_DEGREE), FNV_PRIME);
    }
  });
  return hash >>> 0;
}
