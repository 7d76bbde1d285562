const COMPASS_DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** Returns the nearest of the eight compass directions for a bearing in [0, 360). */
export function getCompassDirection(bearingDeg: number): CompassDirection {
  return COMPASS_DIRECTIONS[Math.round(bearingDeg / 45) % COMPASS_DIRECTIONS.length]!;
}
