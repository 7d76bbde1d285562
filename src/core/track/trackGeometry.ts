import { getHaversineM } from '@core/geo/coordinates';
import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';

import type { TrackGeometry } from './track';

/** Positions are stored and compared as integer multiples of 1e-6 degrees, about 0.11 m. */
export const POSITION_UNITS_PER_DEGREE = 1e6;

/** A half-open range of point indices. */
export interface IndexRange {
  start: number;
  end: number;
}

export function getSegmentRanges({ lats, segmentStartIndices }: TrackGeometry): IndexRange[] {
  return segmentStartIndices.map((start, segmentIndex) => ({
    start,
    end: segmentStartIndices[segmentIndex + 1] ?? lats.length,
  }));
}

export function getTotalDistanceM({ cumDistM }: TrackGeometry): number {
  return cumDistM[cumDistM.length - 1]!;
}

/** Adds the cumulative haversine distance, which does not grow across a gap. */
export async function createTrackGeometry(
  columns: Omit<TrackGeometry, 'cumDistM'>,
  checkpoint: Checkpoint,
): Promise<TrackGeometry> {
  const { lats, lons, segmentStartIndices } = columns;
  const cumDistM = new Float64Array(lats.length);
  let nextSegmentIndex = 1;
  let distanceM = 0;
  await forEachRange(1, lats.length, checkpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      if (index === segmentStartIndices[nextSegmentIndex]) {
        nextSegmentIndex++;
      } else {
        distanceM += getHaversineM(lats[index - 1]!, lons[index - 1]!, lats[index]!, lons[index]!);
      }
      cumDistM[index] = distanceM;
    }
  });
  return { ...columns, cumDistM };
}

/** Returns a copy that runs from the last point to the first. */
export async function reverseGeometry(
  geometry: TrackGeometry,
  checkpoint: Checkpoint,
): Promise<TrackGeometry> {
  const pointCount = geometry.lats.length;
  const totalM = getTotalDistanceM(geometry);
  const cumDistM = await mapColumn(geometry.cumDistM, (value) => totalM - value, checkpoint);
  return {
    lats: geometry.lats.slice().reverse(),
    lons: geometry.lons.slice().reverse(),
    elevationsM: geometry.elevationsM.slice().reverse(),
    timesMs: geometry.timesMs.slice().reverse(),
    cumDistM: cumDistM.reverse(),
    segmentStartIndices: getSegmentRanges(geometry)
      .map(({ end }) => pointCount - end)
      .reverse(),
  };
}

/** Scales `cumDistM` so that it ends at exactly `distanceM`. A zero-length track is unchanged. */
export async function scaleGeometryDistance(
  geometry: TrackGeometry,
  distanceM: number,
  checkpoint: Checkpoint,
): Promise<TrackGeometry> {
  const totalM = getTotalDistanceM(geometry);
  if (totalM === 0 || totalM === distanceM) return geometry;
  const scaleValue = (value: number) => (value / totalM) * distanceM;
  return { ...geometry, cumDistM: await mapColumn(geometry.cumDistM, scaleValue, checkpoint) };
}

async function mapColumn(
  column: Float64Array,
  mapValue: (value: number) => number,
  checkpoint: Checkpoint,
): Promise<Float64Array> {
  const result = new Float64Array(column.length);
  await forEachRange(0, column.length, checkpoint, (start, end) => {
    for (let index = start; index < end; index++) result[index] = mapValue(column[index]!);
  });
  return result;
}
