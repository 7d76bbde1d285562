import { forEachRange, type Checkpoint } from '@core/scheduling/checkpoint';

import type { TrackGeometry } from './track';
import { getSegmentRanges } from './trackGeometry';

const BLOCK_LENGTH = 32;
const NO_INDEX = -1;

/** Point indices of the lowest and highest elevation in a range; -1 when it has none. */
interface Extremes {
  lowestIndex: number;
  highestIndex: number;
}

export interface ElevationIndex {
  /** One value per point. Missing values between two known ones of a segment are interpolated. */
  elevationsM: Float64Array;
  /** The extremes of each block of 32 points, which let a range query skip whole blocks. */
  blocks: Extremes[];
}

export async function buildElevationIndex(
  geometry: TrackGeometry,
  checkpoint: Checkpoint,
): Promise<ElevationIndex> {
  const elevationsM = await interpolateMissingElevations(geometry, checkpoint);
  const blocks: Extremes[] = [];
  const elevationIndex = { elevationsM, blocks };
  await forEachRange(0, elevationsM.length, checkpoint, (_start, end) => {
    while ((blocks.length + 1) * BLOCK_LENGTH <= end) {
      const blockStart = blocks.length * BLOCK_LENGTH;
      blocks.push(findExtremes(elevationIndex, blockStart, blockStart + BLOCK_LENGTH));
    }
  });
  return elevationIndex;
}

/** Returns the indices of the lowest and highest point in [start, end), ascending and distinct. */
export function findExtremeIndices(
  elevationIndex: ElevationIndex,
  start: number,
  end: number,
): number[] {
  const { lowestIndex, highestIndex } = findExtremes(elevationIndex, start, end);
  if (lowestIndex === NO_INDEX) return [];
  if (lowestIndex === highestIndex) return [lowestIndex];
  return [Math.min(lowestIndex, highestIndex), Math.max(lowestIndex, highestIndex)];
}

function findExtremes({ elevationsM, blocks }: ElevationIndex, start: number, end: number) {
  const extremes: Extremes = { lowestIndex: NO_INDEX, highestIndex: NO_INDEX };
  let lowestM = Infinity;
  let highestM = -Infinity;
  let index = start;
  while (index < end) {
    const isBlockInRange = index % BLOCK_LENGTH === 0 && index + BLOCK_LENGTH <= end;
    const block = isBlockInRange ? blocks[index / BLOCK_LENGTH] : undefined;
    const lowIndex = block ? block.lowestIndex : index;
    const highIndex = block ? block.highestIndex : index;
    index += block ? BLOCK_LENGTH : 1;
    if (lowIndex === NO_INDEX) continue;
    if (elevationsM[lowIndex]! < lowestM) {
      lowestM = elevationsM[lowIndex]!;
      extremes.lowestIndex = lowIndex;
    }
    if (elevationsM[highIndex]! > highestM) {
      highestM = elevationsM[highIndex]!;
      extremes.highestIndex = highIndex;
    }
  }
  return extremes;
}

async function interpolateMissingElevations(
  geometry: TrackGeometry,
  checkpoint: Checkpoint,
): Promise<Float64Array> {
  const { cumDistM } = geometry;
  const elevationsM = geometry.elevationsM.slice();

  function fillBetween(fromIndex: number, toIndex: number) {
    const lengthM = cumDistM[toIndex]! - cumDistM[fromIndex]!;
    const slope = lengthM === 0 ? 0 : (elevationsM[toIndex]! - elevationsM[fromIndex]!) / lengthM;
    for (let index = fromIndex + 1; index < toIndex; index++) {
      const offsetM = cumDistM[index]! - cumDistM[fromIndex]!;
      elevationsM[index] = elevationsM[fromIndex]! + slope * offsetM;
    }
  }

  for (const segment of getSegmentRanges(geometry)) {
    let knownIndex = NO_INDEX;
    await forEachRange(segment.start, segment.end, checkpoint, (start, end) => {
      for (let index = start; index < end; index++) {
        if (Number.isNaN(elevationsM[index])) continue;
        if (knownIndex !== NO_INDEX && index > knownIndex + 1) fillBetween(knownIndex, index);
        knownIndex = index;
      }
    });
  }
  return elevationsM;
}
