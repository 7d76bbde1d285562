import { offsetPosition, type LatLon } from '@core/geo/coordinates';
import type { Checkpoint } from '@core/scheduling/checkpoint';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { prepareTrack } from '@core/track/prepareTrack';
import type { Profile, TrackDraft, TrackGeometry, Waypoint } from '@core/track/track';
import { createTrackGeometry } from '@core/track/trackGeometry';
import { computeTrackStatistics } from '@core/track/trackStatistics';

export interface SyntheticPoint extends LatLon {
  eleM?: number | null;
  timeMs?: number;
}

/** One segment, or several with a gap between each pair. */
type SyntheticPoints = SyntheticPoint[] | SyntheticPoint[][];

interface DraftOptions {
  name?: string;
  waypoints?: (LatLon & Partial<Waypoint>)[];
}

interface PrepareOptions extends DraftOptions {
  id?: string;
  profile?: Profile;
  isReversed?: boolean;
}

export const SYNTHETIC_ORIGIN: LatLon = { lat: 45.8, lon: 6.8 };

/** Never yields to a timer, so it also works under fake timers. */
export const immediateCheckpoint: Checkpoint = async () => {};

/** Returns the point at the given offset in metres from `SYNTHETIC_ORIGIN`. */
export function createPoint(eastM: number, northM: number, eleM?: number): SyntheticPoint {
  return { ...offsetPosition(SYNTHETIC_ORIGIN, eastM, northM), eleM };
}

/** Returns a line due north through `[northM, eleM]` nodes, with a point about every `stepM`. */
export function createProfilePoints(
  nodes: [northM: number, eleM: number][],
  stepM = 10,
): SyntheticPoint[] {
  return nodes.flatMap(([northM, eleM], nodeIndex) => {
    const [nextNorthM, nextEleM] = nodes[nodeIndex + 1] ?? [northM, eleM];
    const stepCount = Math.max(1, Math.round(Math.abs(nextNorthM - northM) / stepM));
    return Array.from({ length: stepCount }, (_, step) => {
      const fraction = step / stepCount;
      const pointNorthM = northM + (nextNorthM - northM) * fraction;
      return createPoint(0, pointNorthM, eleM + (nextEleM - eleM) * fraction);
    });
  });
}

/** Returns a generator of values in [0, 1): a 32-bit linear congruential sequence. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Returns a winding recording at one point a second, about 3.5 m apart, over rolling hills. */
export function createRandomWalk(pointCount: number, seed = 1): SyntheticPoint[] {
  const getRandom = createSeededRandom(seed);
  const startMs = Date.UTC(2026, 5, 1, 8);
  let position = SYNTHETIC_ORIGIN;
  let heading = getRandom() * 2 * Math.PI;
  return Array.from({ length: pointCount }, (_, index) => {
    const stepM = 3 + getRandom();
    heading += (getRandom() - 0.5) * 0.5;
    position = offsetPosition(position, stepM * Math.sin(heading), stepM * Math.cos(heading));
    const eleM = 1500 + 200 * Math.sin(index / 500) + 15 * Math.sin(index / 70) + getRandom();
    return { ...position, eleM, timeMs: startMs + index * 1000 };
  });
}

export function createSyntheticGeometry(input: SyntheticPoints): Promise<TrackGeometry> {
  const points = input.flat();
  const segmentStartIndices = [0];
  for (const segment of input.slice(0, -1).filter((item) => Array.isArray(item))) {
    segmentStartIndices.push(segmentStartIndices[segmentStartIndices.length - 1]! + segment.length);
  }
  const columns = {
    lats: Float64Array.from(points, ({ lat }) => lat),
    lons: Float64Array.from(points, ({ lon }) => lon),
    elevationsM: Float64Array.from(points, ({ eleM }) => eleM ?? NaN),
    timesMs: Float64Array.from(points, ({ timeMs }) => timeMs ?? NaN),
    segmentStartIndices,
  };
  return createTrackGeometry(columns, immediateCheckpoint);
}

export async function createSyntheticDraft(
  points: SyntheticPoints,
  { name = 'Synthetic track', waypoints = [] }: DraftOptions = {},
): Promise<TrackDraft> {
  const geometry = await createSyntheticGeometry(points);
  return {
    name,
    sourceFormat: 'gpx',
    content: {
      geometry,
      waypoints: waypoints.map(({ lat, lon, name = '', eleM = null, symbol = '' }) => ({
        lat,
        lon,
        name,
        eleM,
        symbol,
      })),
    },
    statistics: await computeTrackStatistics(geometry, immediateCheckpoint),
  };
}

export async function prepareSyntheticTrack(
  points: SyntheticPoints,
  options: PrepareOptions = {},
): Promise<PreparedTrack> {
  const { id = 'synthetic-track', profile = 'hiking', isReversed = false } = options;
  const { statistics, content } = await createSyntheticDraft(points, options);
  return prepareTrack({ ...statistics, id, profile, isReversed }, content, immediateCheckpoint);
}
