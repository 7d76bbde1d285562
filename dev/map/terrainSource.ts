import type { VectorSourceSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Bounds } from '@core/geo/coordinates';
import { unprojectFromMercator } from '@core/geo/mercator';

export const TERRAIN_PROTOCOL = 'terrain';
export const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

/** Slightly inside the tiles that writeMapFiles.mjs writes, so that no absent tile is requested. */
const TERRAIN_BOUNDS: Bounds = [85.26, 28.04, 85.69, 28.26];

interface TileRequest {
  tile: [zoom: number, x: number, y: number];
  coverage: Bounds[];
}

/** `coverage` is part of the URL, so that the map reloads its tiles when it changes. */
export function createTerrainSource(coverage: Bounds[]): VectorSourceSpecification {
  return {
    type: 'vector',
    tiles: [`${TERRAIN_PROTOCOL}://tiles/{z}/{x}/{y}/${JSON.stringify(coverage)}`],
    bounds: TERRAIN_BOUNDS,
    minzoom: 6,
    maxzoom: 13,
  };
}

function isTileCovered({ tile: [zoom, x, y], coverage }: TileRequest): boolean {
  const northWest = unprojectFromMercator({ x: x / 2 ** zoom, y: y / 2 ** zoom });
  const southEast = unprojectFromMercator({ x: (x + 1) / 2 ** zoom, y: (y + 1) / 2 ** zoom });
  return coverage.some(
    ([minLon, minLat, maxLon, maxLat]) =>
      minLon < southEast.lon &&
      maxLon > northWest.lon &&
      minLat < northWest.lat &&
      maxLat > southEast.lat,
  );
}

/** Returns the server path for a tile URL of the source, or null outside the source's coverage. */
export function getTilePath(url: string): string | null {
  const [zoom, x, y, coverage] = url.split('/').slice(-4);
  const request: TileRequest = {
    tile: [Number(zoom), Number(x), Number(y)],
    coverage: JSON.parse(coverage!),
  };
  return isTileCovered(request) ? `/terrain/${request.tile.join('-')}.mvt` : null;
}
