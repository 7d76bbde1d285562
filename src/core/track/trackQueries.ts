import { unwrapLon } from '@core/geo/coordinates';

import {
  findIndexAfter,
  getLastValue,
  interpolateColumn,
  interpolateSeries,
  locateDistance,
  type DistanceSeries,
} from './distanceSeries';
import { findExtremeIndices } from './elevationIndex';
import type { ElevationSample, PreparedTrack, TrackInterval, TrackPosition } from './preparedTrack';
import { getGradePercent, getMeanGradePercent } from './smoothedProfile';

/** Returns the point at `distanceM` along the track, clamped to its ends. */
export function getTrackPosition(track: PreparedTrack, distanceM: number): TrackPosition {
  const { lats, lons, cumDistM } = track.geometry;
  const clampedM = clampDistance(track, distanceM);
  const location = locateDistance(cumDistM, clampedM);
  const fromLon = lons[location.fromIndex]!;
  const toLon = unwrapLon(lons[location.toIndex]!, fromLon);
  const lon = fromLon + (toLon - fromLon) * location.fraction;
  const eleM = interpolateColumn(track.elevationIndex.elevationsM, location);
  return {
    lat: interpolateColumn(lats, location),
    lon: unwrapLon(lon, 0),
    distanceM: clampedM,
    eleM: Number.isNaN(eleM) ? null : eleM,
    gradePercent: getGradePercent(track.smoothedProfile, clampedM),
  };
}

/** Intervals add up, and the whole track gives its totals. Empty when `toM` precedes `fromM`. */
export function getTrackInterval(track: PreparedTrack, fromM: number, toM: number): TrackInterval {
  const [startM, endM] = clampInterval(track, fromM, toM);

  // Shares of the track's totals absorb the rounding of the stored points.
  function getShare(cumulative: DistanceSeries): number {
    if (endM === startM) return 0;
    const total = getLastValue(cumulative);
    if (total === 0) return (endM - startM) / track.distanceM;
    return (interpolateSeries(cumulative, endM) - interpolateSeries(cumulative, startM)) / total;
  }

  return {
    distanceM: endM - startM,
    gainM: track.gainM === null ? null : track.gainM * getShare(track.cumulativeGainM),
    durationS: track.durationS * getShare(track.cumulativeDurationS),
  };
}

/** Returns the net smoothed grade, or null when the interval is empty or has no elevation. */
export function getAverageGradePercent(
  track: PreparedTrack,
  fromM: number,
  toM: number,
): number | null {
  return getMeanGradePercent(track.smoothedProfile, ...clampInterval(track, fromM, toM));
}

/**
 * Returns the lowest and highest point of each of `bucketCount` equal spans, in track order,
 * between a sample at `fromM` and one at `toM`. An end without elevation repeats the nearest
 * sample's. Empty when the interval has no elevation.
 */
export function getElevationSamples(
  track: PreparedTrack,
  fromM: number,
  toM: number,
  bucketCount: number,
): ElevationSample[] {
  const { cumDistM } = track.geometry;
  const { elevationIndex } = track;
  const [startM, endM] = clampInterval(track, fromM, toM);
  const samples: ElevationSample[] = [];
  let bucketStart = startM === 0 ? 0 : findIndexAfter(cumDistM, startM);
  for (let bucketNumber = 1; bucketNumber < bucketCount + 1; bucketNumber++) {
    const bucketEndM =
      bucketNumber >= bucketCount ? endM : startM + ((endM - startM) * bucketNumber) / bucketCount;
    const bucketEnd = findIndexAfter(cumDistM, bucketEndM);
    for (const index of findExtremeIndices(elevationIndex, bucketStart, bucketEnd)) {
      samples.push({ distanceM: cumDistM[index]!, eleM: elevationIndex.elevationsM[index]! });
    }
    bucketStart = bucketEnd;
  }

  const startEleM = getTrackPosition(track, startM).eleM ?? samples[0]?.eleM;
  if (startEleM === undefined) return [];
  if (samples[0]?.distanceM !== startM) samples.unshift({ distanceM: startM, eleM: startEleM });
  const lastSample = samples[samples.length - 1]!;
  if (lastSample.distanceM !== endM) {
    samples.push({ distanceM: endM, eleM: getTrackPosition(track, endM).eleM ?? lastSample.eleM });
  }
  return samples;
}

function clampDistance(track: PreparedTrack, distanceM: number): number {
  return Math.max(0, Math.min(track.distanceM, distanceM));
}

function clampInterval(track: PreparedTrack, fromM: number, toM: number): [number, number] {
  return [clampDistance(track, fromM), clampDistance(track, Math.max(fromM, toM))];
}
