import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { Size } from '@core/map/camera';
import type { ElevationSample, PreparedTrack } from '@core/track/preparedTrack';
import { getElevationSamples } from '@core/track/trackQueries';

import { getGradeBands } from './gradeBands';

const PIXELS_PER_BUCKET = 2;
const PIXELS_PER_GRADE_STEP = 10;
/** Keeps a flat track from being stretched into mountains. */
const MIN_ELEVATION_SPAN_M = 80;
const TOP_MARGIN = 6;

export interface DistanceRange {
  fromM: number;
  toM: number;
}

export interface ElevationChartModel {
  distanceScale: ScaleLinear<number, number>;
  elevationScale: ScaleLinear<number, number>;
  linePath: string;
  bands: { areaPath: string; gradeClass: number }[];
}

/** Builds the paths of a track's elevation profile. The track must have elevations. */
export function buildElevationChart(
  track: PreparedTrack,
  { fromM, toM }: DistanceRange,
  { width, height }: Size,
): ElevationChartModel {
  const distanceScale = scaleLinear([fromM, toM], [0, width]).clamp(true);
  const stepCount = Math.ceil(width / PIXELS_PER_GRADE_STEP);
  const sampledBands = getGradeBands(track, fromM, toM, stepCount).map((band) => {
    const bandWidth = distanceScale(band.toM) - distanceScale(band.fromM);
    const bucketCount = Math.max(1, Math.round(bandWidth / PIXELS_PER_BUCKET));
    return { ...band, samples: getElevationSamples(track, band.fromM, band.toM, bucketCount) };
  });
  const samples = sampledBands.flatMap((band) => band.samples);

  const elevationsM = samples.map((sample) => sample.eleM);
  const minEleM = Math.min(...elevationsM);
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, Math.max(...elevationsM) - minEleM);
  const elevationScale = scaleLinear(
    [minEleM - spanM * 0.12, minEleM + spanM],
    [height, TOP_MARGIN],
  );

  const getX = (sample: ElevationSample) => distanceScale(sample.distanceM);
  const getY = (sample: ElevationSample) => elevationScale(sample.eleM);
  const drawArea = area(getX, height, getY).digits(1);
  return {
    distanceScale,
    elevationScale,
    linePath: line(getX, getY).digits(1)(samples) ?? '',
    bands: sampledBands.map((band) => ({
      gradeClass: band.gradeClass,
      areaPath: drawArea(band.samples) ?? '',
    })),
  };
}

/** Returns at most `maxCount` round values in a display unit of `unitM` metres, with positions. */
export function getAxisTicks(scale: ScaleLinear<number, number>, unitM: number, maxCount: number) {
  const unitScale = scaleLinear().domain(scale.domain().map((valueM) => valueM / unitM));
  const values = unitScale.ticks(maxCount);
  const step = (values[1] ?? Infinity) - (values[0] ?? 0);
  const stride = Math.ceil(values.length / maxCount);
  return values
    .filter((value) => Math.round(value / step) % stride === 0)
    .map((value) => ({ value, position: scale(value * unitM) }));
}

/**
 * Returns `spanM` of the track from just behind `progressM`. It advances in steps, so that the
 * chart is rebuilt a few times per span and not on every fix.
 */
export function getUpcomingRange(progressM: number, spanM: number, totalM: number): DistanceRange {
  const stepM = spanM / 10;
  const fromM = Math.max(0, Math.min(Math.floor(progressM / stepM) * stepM, totalM - spanM));
  return { fromM, toM: Math.min(fromM + spanM, totalM) };
}
