/** A piecewise-linear function of the distance along a track. `distancesM` never decreases. */
export interface DistanceSeries {
  distancesM: ArrayLike<number>;
  values: ArrayLike<number>;
}

/** A distance expressed as a fraction of the way from one node to the next. */
export interface EdgeLocation {
  fromIndex: number;
  toIndex: number;
  fraction: number;
}

/** Returns the index of the first entry above `distanceM`, or the length when there is none. */
export function findIndexAfter(distancesM: ArrayLike<number>, distanceM: number): number {
  let low = 0;
  let high = distancesM.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (distancesM[middle]! > distanceM) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Clamps to the first and last node. The two sides of a gap have the same distance, so the edge
 * returned never spans a gap; the distance of a gap resolves to the start of the next segment.
 */
export function locateDistance(distancesM: ArrayLike<number>, distanceM: number): EdgeLocation {
  if (distanceM <= distancesM[0]!) return { fromIndex: 0, toIndex: 0, fraction: 0 };
  const toIndex = findIndexAfter(distancesM, distanceM);
  const fromIndex = toIndex - 1;
  if (toIndex === distancesM.length) return { fromIndex, toIndex: fromIndex, fraction: 0 };
  const fromM = distancesM[fromIndex]!;
  return { fromIndex, toIndex, fraction: (distanceM - fromM) / (distancesM[toIndex]! - fromM) };
}

export function interpolateColumn(values: ArrayLike<number>, location: EdgeLocation): number {
  const fromValue = values[location.fromIndex]!;
  if (location.fraction === 0) return fromValue;
  return fromValue + (values[location.toIndex]! - fromValue) * location.fraction;
}

export function interpolateSeries(series: DistanceSeries, distanceM: number): number {
  return interpolateColumn(series.values, locateDistance(series.distancesM, distanceM));
}

export function getLastValue({ values }: DistanceSeries): number {
  return values[values.length - 1] ?? 0;
}
