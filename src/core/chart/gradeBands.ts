import type { PreparedTrack } from '@core/track/preparedTrack';
import type { Profile } from '@core/track/track';
import { getAverageGradePercent } from '@core/track/trackQueries';

/** Shorter steps would turn elevation noise into stripes. */
const MIN_STEP_LENGTH_M = 200;
/** Longer steps would average a climb away with the descent after it. */
const MAX_STEP_LENGTH_M = 2000;
/** Below this a stretch counts as flat and takes the descent colour. */
const MIN_CLIMB_GRADE_PERCENT = 1.5;

const GRADE_LIMITS_PERCENT: Record<Profile, number[]> = {
  hiking: [MIN_CLIMB_GRADE_PERCENT, 10, 20, 33],
  cycling: [MIN_CLIMB_GRADE_PERCENT, 4, 8, 12],
};

interface GradeBand {
  fromM: number;
  toM: number;
  gradeClass: number;
}

/** Returns 0 for flat or descending ground, then 1 to 4 from the gentlest climb to the steepest. */
function getGradeClass(gradePercent: number, profile: Profile): number {
  // Without rounding, floating-point error puts a grade of exactly 10% below its limit.
  const roundedPercent = Math.round(gradePercent * 10) / 10;
  return GRADE_LIMITS_PERCENT[profile].filter((limit) => roundedPercent >= limit).length;
}

/** Divides a range into at most `maxStepCount` steps and merges neighbours of the same class. */
export function getGradeBands(
  track: PreparedTrack,
  fromM: number,
  toM: number,
  maxStepCount: number,
): GradeBand[] {
  const lengthM = toM - fromM;
  if (lengthM / maxStepCount > MAX_STEP_LENGTH_M) return getClimbBands(track, fromM, toM);
  const stepCount = Math.max(1, Math.min(maxStepCount, Math.floor(lengthM / MIN_STEP_LENGTH_M)));
  const bands: GradeBand[] = [];
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const stepFromM = fromM + (lengthM * stepIndex) / stepCount;
    const stepToM = fromM + (lengthM * (stepIndex + 1)) / stepCount;
    const gradePercent = getAverageGradePercent(track, stepFromM, stepToM) ?? 0;
    const gradeClass = getGradeClass(gradePercent, track.profile);
    const lastBand = bands.at(-1);
    if (lastBand?.gradeClass === gradeClass) lastBand.toM = stepToM;
    else bands.push({ fromM: stepFromM, toM: stepToM, gradeClass });
  }
  return bands;
}

/** Returns one band per climb, by its average grade, and bands of class 0 between them. */
function getClimbBands(track: PreparedTrack, fromM: number, toM: number): GradeBand[] {
  const bands: GradeBand[] = [];
  let coveredToM = fromM;
  function extendTo(distanceM: number, gradeClass: number) {
    const bandToM = Math.min(distanceM, toM);
    if (bandToM <= coveredToM) return;
    bands.push({ fromM: coveredToM, toM: bandToM, gradeClass });
    coveredToM = bandToM;
  }
  for (const { startM, endM, averageGradePercent } of track.climbs) {
    extendTo(startM, 0);
    extendTo(endM, getGradeClass(averageGradePercent, track.profile));
  }
  extendTo(toM, 0);
  return bands;
}
