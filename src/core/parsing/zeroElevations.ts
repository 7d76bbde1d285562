import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';

const MAX_STEP_FROM_ZERO_M = 50;

/**
 * Devices write 0 when they have no elevation. Replaces with NaN each run of zeros that is next to
 * a value far from zero, and all zeros when there is no other value. NaN does not end a run.
 */
export async function clearFalseZeros(
  elevationsM: Float64Array,
  checkpoint: Checkpoint,
): Promise<void> {
  let previousM: number | null = null;
  let runStart: number | null = null;

  await forEachRange(0, elevationsM.length, checkpoint, (start, end) => {
    for (let index = start; index < end; index++) {
      const elevationM = elevationsM[index]!;
      if (elevationM === 0) {
        runStart ??= index;
      } else if (!Number.isNaN(elevationM)) {
        if (runStart !== null && (isFarFromZero(previousM) || isFarFromZero(elevationM))) {
          elevationsM.fill(NaN, runStart, index);
        }
        runStart = null;
        previousM = elevationM;
      }
    }
  });
  if (runStart !== null && (previousM === null || isFarFromZero(previousM))) {
    elevationsM.fill(NaN, runStart);
  }
}

function isFarFromZero(elevationM: number | null): boolean {
  return elevationM !== null && Math.abs(elevationM) > MAX_STEP_FROM_ZERO_M;
}
