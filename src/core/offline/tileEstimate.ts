import { projectToMercator } from '@core/geo/mercator';
import { MAP_STYLES, type MapStyleId } from '@core/map/mapStyles';

import type { DownloadPlan, PackArea } from './offlineRegion';

/** Style, sprites and glyphs, which are stored once whatever the area. */
export const STYLE_BYTES = 15_000_000;
/** Average size of a vector tile above `MAX_OVERVIEW_ZOOM`. No other kind of tile is smaller. */
export const DETAIL_TILE_BYTES = 25_000;

const MAX_OVERVIEW_ZOOM = 14;
const OVERVIEW_TILE_BYTES = 60_000;
const RASTER_TILE_BYTES = 60_000;

/** A rectangle of tile indices. The end indices are exclusive. */
interface TileRange {
  startX: number;
  endX: number;
  startY: number;
  endY: number;
}

/** Counts the tiles that `areas` need in a style, each tile once, and estimates their size. */
export function estimateDownload(
  areas: PackArea[],
  styleId: MapStyleId,
): Pick<DownloadPlan, 'tileCount' | 'estimatedBytes'> {
  const maxZoom = Math.max(...areas.map((area) => area.maxZoom));
  let tileCount = 0;
  let estimatedBytes = STYLE_BYTES;
  for (let zoom = 0; zoom <= maxZoom; zoom++) {
    const zoomAreas = areas.filter((area) => area.minZoom <= zoom && zoom <= area.maxZoom);
    const vectorCount = countTiles(zoomAreas, zoom);
    // Raster tiles are 256 px and map zoom assumes 512 px, so they come from one zoom deeper.
    const rasterCount = MAP_STYLES[styleId].hasRasterTiles ? countTiles(zoomAreas, zoom + 1) : 0;
    const vectorTileBytes = zoom <= MAX_OVERVIEW_ZOOM ? OVERVIEW_TILE_BYTES : DETAIL_TILE_BYTES;
    tileCount += vectorCount + rasterCount;
    estimatedBytes += vectorCount * vectorTileBytes + rasterCount * RASTER_TILE_BYTES;
  }
  return { tileCount, estimatedBytes };
}

/** Sweeps the ranges from north to south, so the cost does not depend on the number of tiles. */
function countTiles(areas: PackArea[], zoom: number): number {
  const ranges = areas.map((area) => getTileRange(area, zoom)).sort((a, b) => a.startY - b.startY);
  const edges = [...new Set(ranges.flatMap((range) => [range.startY, range.endY]))];
  edges.sort((a, b) => a - b);

  let bandRanges: TileRange[] = [];
  let nextRangeIndex = 0;
  let tileCount = 0;
  for (let edgeIndex = 0; edgeIndex < edges.length - 1; edgeIndex++) {
    const bandStartY = edges[edgeIndex]!;
    bandRanges = bandRanges.filter((range) => range.endY > bandStartY);
    while (ranges[nextRangeIndex]?.startY === bandStartY) {
      bandRanges.push(ranges[nextRangeIndex++]!);
    }
    tileCount += (edges[edgeIndex + 1]! - bandStartY) * countColumns(bandRanges);
  }
  return tileCount;
}

function countColumns(ranges: TileRange[]): number {
  let columnCount = 0;
  let countedEndX = 0;
  for (const { startX, endX } of [...ranges].sort((a, b) => a.startX - b.startX)) {
    columnCount += Math.max(0, endX - Math.max(startX, countedEndX));
    countedEndX = Math.max(countedEndX, endX);
  }
  return columnCount;
}

function getTileRange({ bounds }: PackArea, zoom: number): TileRange {
  const [minLon, minLat, maxLon, maxLat] = bounds;
  const northWest = projectToMercator({ lat: maxLat, lon: minLon });
  const southEast = projectToMercator({ lat: minLat, lon: maxLon });
  const tilesPerAxis = 2 ** zoom;
  const getTileIndex = (coordinate: number) =>
    Math.max(0, Math.min(tilesPerAxis - 1, Math.floor(coordinate * tilesPerAxis)));
  return {
    startX: getTileIndex(northWest.x),
    endX: getTileIndex(southEast.x) + 1,
    startY: getTileIndex(northWest.y),
    endY: getTileIndex(southEast.y) + 1,
  };
}
