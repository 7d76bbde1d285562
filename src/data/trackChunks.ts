import { z } from 'zod';

import { findIndexAfter } from '@core/track/distanceSeries';
import type { TrackContent, TrackGeometry } from '@core/track/track';
import { POSITION_UNITS_PER_DEGREE } from '@core/track/trackGeometry';

/** Import cuts waypoint texts to 80 characters, so these keep any chunk under 1 MB. */
const POINTS_PER_CHUNK = 10_000;
const WAYPOINTS_PER_CHUNK = 400;

const ELEVATION_UNITS_PER_METRE = 10;
const TIME_UNITS_PER_MS = 1 / 1000;

// A custom check is over 20 times faster than z.array(z.number()) on Hermes.
const deltasSchema = z.custom<number[]>(
  (value) => Array.isArray(value) && value.every(Number.isInteger),
);
const optionalDeltasSchema = z.custom<(number | null)[]>(
  (value) =>
    Array.isArray(value) && value.every((delta) => delta === null || Number.isInteger(delta)),
);

export const trackChunkSchema = z
  .object({
    chunkCount: z.int().positive(),
    lats: deltasSchema,
    lons: deltasSchema,
    elevations: optionalDeltasSchema,
    times: optionalDeltasSchema,
    segmentStartIndices: deltasSchema,
    waypoints: z.array(
      z.object({
        lat: z.number(),
        lon: z.number(),
        name: z.string(),
        eleM: z.number().nullable(),
        symbol: z.string(),
      }),
    ),
  })
  .refine(
    ({ lats, lons, elevations, times }) =>
      lons.length === lats.length && Math.max(elevations.length, times.length) <= lats.length,
  );

type TrackChunk = z.infer<typeof trackChunkSchema>;

type TrackColumns = Omit<TrackGeometry, 'cumDistM'>;

export function getChunkCount({ geometry, waypoints }: TrackContent): number {
  return Math.ceil(
    Math.max(geometry.lats.length / POINTS_PER_CHUNK, waypoints.length / WAYPOINTS_PER_CHUNK),
  );
}

export function encodeChunk(content: TrackContent, chunkIndex: number): TrackChunk {
  const { lats, lons, elevationsM, timesMs, segmentStartIndices } = content.geometry;
  const start = chunkIndex * POINTS_PER_CHUNK;
  const end = start + POINTS_PER_CHUNK;
  const waypointStart = chunkIndex * WAYPOINTS_PER_CHUNK;
  const encodePositions = (column: Float64Array) =>
    encodeDeltas(column.subarray(start, end), POSITION_UNITS_PER_DEGREE);
  return {
    chunkCount: getChunkCount(content),
    lats: deltasSchema.parse(encodePositions(lats)),
    lons: deltasSchema.parse(encodePositions(lons)),
    elevations: encodeDeltas(elevationsM.subarray(start, end), ELEVATION_UNITS_PER_METRE),
    times: encodeDeltas(timesMs.subarray(start, end), TIME_UNITS_PER_MS),
    segmentStartIndices: segmentStartIndices.slice(
      findIndexAfter(segmentStartIndices, start - 1),
      findIndexAfter(segmentStartIndices, end - 1),
    ),
    waypoints: content.waypoints.slice(waypointStart, waypointStart + WAYPOINTS_PER_CHUNK),
  };
}

export function createEmptyColumns(pointCount: number): TrackColumns {
  return {
    lats: new Float64Array(pointCount),
    lons: new Float64Array(pointCount),
    elevationsM: new Float64Array(pointCount).fill(NaN),
    timesMs: new Float64Array(pointCount).fill(NaN),
    segmentStartIndices: [],
  };
}

/** Writes the points of `chunk` into `columns`, from the point index `start` on. */
export function decodeChunk(chunk: TrackChunk, columns: TrackColumns, start: number): void {
  decodeDeltas(chunk.lats, POSITION_UNITS_PER_DEGREE, columns.lats.subarray(start));
  decodeDeltas(chunk.lons, POSITION_UNITS_PER_DEGREE, columns.lons.subarray(start));
  decodeDeltas(chunk.elevations, ELEVATION_UNITS_PER_METRE, columns.elevationsM.subarray(start));
  decodeDeltas(chunk.times, TIME_UNITS_PER_MS, columns.timesMs.subarray(start));
  columns.segmentStartIndices.push(...chunk.segmentStartIndices);
}

/** NaN becomes null and leaves the running value unchanged. Trailing nulls are omitted. */
function encodeDeltas(values: Float64Array, unitsPerValue: number): (number | null)[] {
  const deltas: (number | null)[] = [];
  let previousUnits = 0;
  let usedLength = 0;
  for (let index = 0; index < values.length; index++) {
    const units = Math.round(values[index]! * unitsPerValue);
    if (Number.isNaN(units)) {
      deltas.push(null);
    } else {
      usedLength = deltas.push(units - previousUnits);
      previousUnits = units;
    }
  }
  return deltas.slice(0, usedLength);
}

function decodeDeltas(deltas: (number | null)[], unitsPerValue: number, output: Float64Array) {
  let units = 0;
  for (let index = 0; index < deltas.length; index++) {
    const delta = deltas[index]!;
    if (delta === null) continue;
    units += delta;
    output[index] = units / unitsPerValue;
  }
}
