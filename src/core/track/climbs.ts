import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';

import type { Climb } from './preparedTrack';
import type { SmoothedProfile } from './smoothedProfile';

const MIN_LENGTH_M = 300;
const MIN_GAIN_M = 30;
const MIN_GRADE_PERCENT = 3;

/** Heights are measured against this slope, so flats and false flats count as dips. */
const BASELINE_SLOPE = 0.02;
/** A dip ends a climb when it exceeds this share of the climb's height, within these limits. */
const DIP_TOLERANCE_RATIO = 0.25;
const MIN_DIP_TOLERANCE_M = 15;
const MAX_DIP_TOLERANCE_M = 60;

/** Returns the sustained ascents in track order. None crosses a gap or unknown elevation. */
export async function findClimbs(
  { distancesM, values }: SmoothedProfile,
  checkpoint: Checkpoint,
): Promise<Climb[]> {
  const getHeightM = (index: number) => values[index]! - BASELINE_SLOPE * distancesM[index]!;
  const climbs: Climb[] = [];
  let bottomIndex = 0;
  let topIndex = 0;
  // The last node is NaN, which closes the last climb.
  await forEachRange(1, values.length, checkpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      const heightM = getHeightM(index);
      if (!isClimbOngoing(getHeightM(bottomIndex), getHeightM(topIndex), heightM)) {
        const startM = distancesM[bottomIndex]!;
        const endM = distancesM[topIndex]!;
        const gainM = values[topIndex]! - values[bottomIndex]!;
        const averageGradePercent = (gainM / (endM - startM)) * 100;
        const climb = { startM, endM, gainM, averageGradePercent };
        if (isSignificant(climb)) climbs.push(climb);
        bottomIndex = index;
        topIndex = index;
      } else if (heightM > getHeightM(topIndex)) {
        topIndex = index;
      }
    }
  });
  return climbs;
}

/** False when any argument is NaN. */
function isClimbOngoing(bottomM: number, topM: number, heightM: number): boolean {
  const toleranceM = Math.min(
    MAX_DIP_TOLERANCE_M,
    Math.max(MIN_DIP_TOLERANCE_M, (topM - bottomM) * DIP_TOLERANCE_RATIO),
  );
  return heightM > bottomM && topM - heightM <= toleranceM;
}

function isSignificant({ startM, endM, gainM, averageGradePercent }: Climb): boolean {
  return (
    endM - startM >= MIN_LENGTH_M && gainM >= MIN_GAIN_M && averageGradePercent >= MIN_GRADE_PERCENT
  );
}
