import type { SourceFormat, Waypoint } from '@core/track/track';
import type { IndexRange } from '@core/track/trackGeometry';

/** A GPX `trk` or TCX `Activity` (a track), or a GPX `rte` or TCX `Course` (a route). */
export interface DocumentPart {
  kind: 'track' | 'route';
  /** As written in the file; empty when absent. */
  name: string;
  /** None is empty. */
  segments: IndexRange[];
}

/** What a file holds, before segments are joined and a name is chosen. */
export interface TrackDocument {
  sourceFormat: SourceFormat;
  /** The metadata's name as written in the file; empty when absent. */
  name: string;
  parts: DocumentPart[];
  points: PointColumns;
  waypoints: Waypoint[];
  /** Points of tracks and routes that have no valid position. */
  skippedPointCount: number;
  isTruncated: boolean;
}

/** The first `count` entries of each column are in use. A missing elevation or time is NaN. */
export interface PointColumns {
  count: number;
  lats: Float64Array;
  lons: Float64Array;
  elevationsM: Float64Array;
  timesMs: Float64Array;
}

export const POINT_COLUMN_NAMES = ['lats', 'lons', 'elevationsM', 'timesMs'] as const;
const INITIAL_CAPACITY = 1024;

export function createPointColumns(capacity = INITIAL_CAPACITY): PointColumns {
  return {
    count: 0,
    lats: new Float64Array(capacity),
    lons: new Float64Array(capacity),
    elevationsM: new Float64Array(capacity),
    timesMs: new Float64Array(capacity),
  };
}

export function appendPoint(
  points: PointColumns,
  lat: number,
  lon: number,
  elevationM: number,
  timeMs: number,
): void {
  const index = points.count++;
  if (index === points.lats.length) {
    for (const columnName of POINT_COLUMN_NAMES) {
      const grownColumn = new Float64Array(index * 2);
      grownColumn.set(points[columnName]);
      points[columnName] = grownColumn;
    }
  }
  points.lats[index] = lat;
  points.lons[index] = lon;
  points.elevationsM[index] = elevationM;
  points.timesMs[index] = timeMs;
}

export function countPoints(segments: IndexRange[]): number {
  return segments.reduce((count, { start, end }) => count + end - start, 0);
}
