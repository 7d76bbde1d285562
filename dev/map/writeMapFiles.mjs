import { copyFileSync, existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { bboxClip } from '@turf/bbox-clip';
import { PbfReader } from 'pbf';

const require = createRequire(import.meta.url);

const FIXTURE_DIRECTORY = path.join(
  path.dirname(require.resolve('@mapbox/mvt-fixtures/package.json')),
  'real-world/nepal',
);
const FIXTURE_ZOOM = 13;
const MIN_ZOOM = 6;
const MIN_CONTOUR_ZOOM = 11;

/** The fixtures are Mapbox Streets v7. The app queries the layer names of v8. */
const OUTPUT_LAYER_NAMES = {
  landcover: 'landcover',
  hillshade: 'hillshade',
  contour: 'contour',
  water: 'water',
  waterway: 'waterway',
  road: 'road',
  place_label: 'place_label',
  poi_label: 'poi_label',
  mountain_peak_label: 'natural_label',
};

function getTileBounds({ x, y }) {
  const tileCount = 2 ** FIXTURE_ZOOM;
  const getLon = (column) => (column / tileCount) * 360 - 180;
  const getLat = (row) =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / tileCount))) * 180) / Math.PI;
  return [getLon(x), getLat(y + 1), getLon(x + 1), getLat(y)];
}

/** Contours are stored as polygons. Clipped as such, they would outline every tile. */
function convertRingsToLines(feature) {
  const { type, coordinates } = feature.geometry;
  const rings = type === 'Polygon' ? coordinates : coordinates.flat();
  return { ...feature, geometry: { type: 'MultiLineString', coordinates: rings } };
}

/** Removes the tile's buffer, which would otherwise overlap the neighbouring tiles. */
function clipFeature(feature, bounds) {
  const { type, coordinates } = feature.geometry;
  if (type !== 'Point' && type !== 'MultiPoint') return [bboxClip(feature, bounds)];
  const [lon, lat] = coordinates;
  const [minLon, minLat, maxLon, maxLat] = bounds;
  return lon >= minLon && lon < maxLon && lat >= minLat && lat < maxLat ? [feature] : [];
}

function readFixtureTiles() {
  return readdirSync(FIXTURE_DIRECTORY).map((fileName) => {
    const [, x, y] = path.parse(fileName).name.split('-').map(Number);
    const bytes = readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
    return { x, y, layers: new VectorTile(new PbfReader(bytes)).layers };
  });
}

function readLayerFeatures(tile, layerName) {
  const layer = tile.layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, featureIndex) =>
    layer.feature(featureIndex).toGeoJSON(tile.x, tile.y, FIXTURE_ZOOM),
  )
    .map((feature) => (layerName === 'contour' ? convertRingsToLines(feature) : feature))
    .flatMap((feature) => clipFeature(feature, getTileBounds(tile)));
}

function encodeTile(layerIndexes, zoom, x, y) {
  const layers = layerIndexes
    .filter(([layerName]) => layerName !== 'contour' || zoom >= MIN_CONTOUR_ZOOM)
    .map(([layerName, index]) => [layerName, index.getTile(zoom, x, y)])
    .filter(([, layer]) => layer !== null);
  return fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: 4096 });
}

async function writeTerrainTiles(outputDirectory) {
  const fixtureTiles = readFixtureTiles();
  const layerIndexes = Object.entries(OUTPUT_LAYER_NAMES).map(([inputName, outputName]) => {
    const features = fixtureTiles.flatMap((tile) => readLayerFeatures(tile, inputName));
    const options = { maxZoom: FIXTURE_ZOOM, indexMaxZoom: 0 };
    return [outputName, new GeoJSONVT({ type: 'FeatureCollection', features }, options)];
  });
  for (let zoom = MIN_ZOOM; zoom <= FIXTURE_ZOOM; zoom += 1) {
    for (const tile of fixtureTiles) {
      const [x, y] = [tile.x, tile.y].map((coordinate) => coordinate >> (FIXTURE_ZOOM - zoom));
      const filePath = path.join(outputDirectory, `${zoom}-${x}-${y}.mvt`);
      if (!existsSync(filePath)) await writeFile(filePath, encodeTile(layerIndexes, zoom, x, y));
    }
  }
}

/** Writes the maplibre-gl worker and, unless they exist, the terrain tiles to `publicDirectory`. */
export async function writeMapFiles(publicDirectory) {
  mkdirSync(publicDirectory, { recursive: true });
  copyFileSync(
    require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
    path.join(publicDirectory, 'maplibre-gl-worker.mjs'),
  );
  const terrainDirectory = path.join(publicDirectory, 'terrain');
  if (existsSync(terrainDirectory)) return;
  // The rename keeps an interrupted run from leaving an incomplete `terrainDirectory`.
  const temporaryDirectory = await mkdtemp(`${terrainDirectory}-`);
  await writeTerrainTiles(temporaryDirectory);
  await rename(temporaryDirectory, terrainDirectory);
}
