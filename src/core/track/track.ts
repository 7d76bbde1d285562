import type { Bounds, LatLon } from '@core/geo/coordinates';

export const PROFILES = ['hiking', 'cycling'] as const;
export type Profile = (typeof PROFILES)[number];

export const SOURCE_TYPES = ['file', 'url', 'shared', 'sample'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

export const SOURCE_FORMATS = ['gpx', 'tcx'] as const;
export type SourceFormat = (typeof SOURCE_FORMATS)[number];

/** A track's points as columns of equal length. A missing elevation or time is NaN. */
export interface TrackGeometry {
  lats: Float64Array;
  lons: Float64Array;
  elevationsM: Float64Array;
  timesMs: Float64Array;
  /** Distance along the track. It does not grow across a gap between segments. */
  cumDistM: Float64Array;
  /** Index of each segment's first point. The first entry is 0. */
  segmentStartIndices: number[];
}

export interface Waypoint extends LatLon {
  /** Empty when the file gives no name. */
  name: string;
  eleM: number | null;
  /** The file's GPX `sym` or `type`, or its TCX `PointType`. Empty when absent. */
  symbol: string;
}

/** The part of a track that is loaded on demand, in the file's direction. */
export interface TrackContent {
  geometry: TrackGeometry;
  waypoints: Waypoint[];
}

/** Thumbnail polylines, one per segment, as flat `x, y` integers in a 100 × 100 box. */
export type TrackOutline = number[][];

/** Everything derived from a track's points once, at import, in the file's direction. */
export interface TrackStatistics {
  pointCount: number;
  distanceM: number;
  /** Total straight-line length of the gaps between segments. */
  gapDistanceM: number;
  gainM: number | null;
  lossM: number | null;
  minEleM: number | null;
  maxEleM: number | null;
  isLoop: boolean;
  bounds: Bounds;
  start: LatLon;
  end: LatLon;
  outline: TrackOutline;
  estimatedDurationsS: Record<Profile, { forward: number; reversed: number }>;
  recordedAt: string | null;
  recordedDurationS: number | null;
  /** Equal for tracks with the same positions at stored precision. */
  fingerprint: string;
}

/** A track that has been read from a file and is not saved yet. */
export interface TrackDraft {
  name: string;
  sourceFormat: SourceFormat;
  content: TrackContent;
  statistics: TrackStatistics;
}

/** What the library holds in memory for each track. */
export interface TrackSummary extends TrackStatistics {
  id: string;
  name: string;
  sourceType: SourceType;
  sourceFormat: SourceFormat;
  color: string;
  profile: Profile;
  isReversed: boolean;
  createdAt: string;
  updatedAt: string;
}
