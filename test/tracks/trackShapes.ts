import { createPoint, type SyntheticPoint } from '@test/tracks/syntheticTracks';

/** Metres from the synthetic origin. */
export type Offset = [eastM: number, northM: number];

/** Returns a polyline through `corners`, with a point about every `stepM`. */
export function createPolyline(corners: Offset[], stepM = 10): SyntheticPoint[] {
  return corners.flatMap(([eastM, northM], cornerIndex) => {
    const [nextEastM, nextNorthM] = corners[cornerIndex + 1] ?? [eastM, northM];
    const lengthM = Math.hypot(nextEastM - eastM, nextNorthM - northM);
    const stepCount = Math.max(1, Math.round(lengthM / stepM));
    return Array.from({ length: stepCount }, (_, step) =>
      createPoint(
        eastM + ((nextEastM - eastM) * step) / stepCount,
        northM + ((nextNorthM - northM) * step) / stepCount,
      ),
    );
  });
}

/** 3 km due north. */
export const LINE: Offset[] = [
  [0, 0],
  [0, 3000],
];

/** A clockwise square of 4 km. */
export const LOOP: Offset[] = [
  [0, 0],
  [0, 1000],
  [1000, 1000],
  [1000, 0],
  [0, 0],
];

/** 2 km out, with a bend halfway, and back on the same line. */
export const OUT_AND_BACK: Offset[] = [
  [0, 0],
  [0, 1000],
  [1000, 1000],
  [0, 1000],
  [0, 0],
];

/** It crosses itself at (400, 400). */
export const FIGURE_OF_EIGHT: Offset[] = [
  [0, 0],
  [800, 800],
  [800, 0],
  [0, 800],
  [0, 0],
];

/** Returns `legCount` parallel legs of `legLengthM`, each `spacingM` north of the one before. */
export function createSwitchbacks(
  legCount: number,
  legLengthM: number,
  spacingM: number,
): Offset[] {
  return Array.from({ length: legCount * 2 }, (_, cornerIndex): Offset => {
    const isEastEnd = cornerIndex % 4 === 1 || cornerIndex % 4 === 2;
    return [isEastEnd ? legLengthM : 0, Math.floor(cornerIndex / 2) * spacingM];
  });
}
