import type { PreparedTrack } from './preparedTrack';

/** Returns a subset of `lineIndices` whose line stays within `maxErrorM` of the drawn line. */
export function thinLine({ geometry, lineIndices }: PreparedTrack, maxErrorM: number): number[][] {
  const { cumDistM } = geometry;
  return lineIndices.map((indices) => {
    let keptM = -Infinity;
    // Every point of a path is within half its length of one of its ends.
    return indices.filter((index, offset) => {
      const isLast = offset === indices.length - 1;
      if (!isLast && cumDistM[indices[offset + 1]!]! - keptM <= 2 * maxErrorM) return false;
      keptM = cumDistM[index]!;
      return true;
    });
  });
}
