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
  const elevationsM = geometry.elevationsM.includes(NaN)
    ? await interpolateMissingElevations(geometry, checkpoint)
    : geometry.elevationsM;
  const blocks: Extremes[] = [];
  await forEachRange(0, elevationsM.length, checkpoint, (_start, end) => {
    while ((blocks.length + 1) * BLOCK_LENGTH <= end) {
      const blockStart = blocks.length * BLOCK_LENGTH;
      blocks.push(scanExtremes(elevationsM, blockStart, blockStart + BLOCK_LENGTH));
    }
  });
  return { elevationsM, blocks };
}

/** Returns the indices of the lowest and highest point in [start, end), ascending and distinct. */
export function findExtremeIndices(
  { elevationsM, blocks }: ElevationIndex,
  start: number,
  end: number,
): number[] {
  const firstBlock = Math.ceil(start / BLOCK_LENGTH);
  const endBlock = Math.max(firstBlock, Math.floor(end / BLOCK_LENGTH));
  const parts = [
    scanExtremes(elevationsM, start, Math.min(end, firstBlock * BLOCK_LENGTH)),
    ...blocks.slice(firstBlock, endBlock),
    scanExtremes(elevationsM, endBlock * BLOCK_LENGTH, end),
  ].filter((part) => part.lowestIndex !== NO_INDEX);
  if (parts.length === 0) return [];
  let { lowestIndex, highestIndex } = parts[0]!;
  for (const part of parts) {
    if (elevationsM[part.lowestIndex]! < elevationsM[lowestIndex]!) lowestIndex = part.lowestIndex;
    if (elevationsM[part.highestIndex]! > elevationsM[highestIndex]!) {
      highestIndex = part.highestIndex;
    }
  }
  if (lowestIndex === highestIndex) return [lowestIndex];
  return [Math.min(lowestIndex, highestIndex), Math.max(lowestIndex, highestIndex)];
}

function scanExtremes(elevationsM: Float64Array, start: number, end: number): Extremes {
  let lowestIndex = NO_INDEX;
  let highestIndex = NO_INDEX;
  let lowestM = Infinity;
  let highestM = -Infinity;
  for (let index = start; index < end; index++) {
    const elevationM = elevationsM[index]!;
    if (elevationM < lowestM) {
      lowestM = elevationM;
      lowestIndex = index;
    }
    if (elevationM > highestM) {
      highestM = elevationM;
      highestIndex = index;
    }
  }
  return { lowestIndex, highestIndex };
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
