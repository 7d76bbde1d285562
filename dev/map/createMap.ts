import 'maplibre-gl/dist/maplibre-gl.css';

import { addProtocol, Map as MapLibreMap, setWorkerUrl, type MapOptions } from 'maplibre-gl';

import { getTilePath, TERRAIN_PROTOCOL } from './terrainSource';

setWorkerUrl(`${location.origin}/maplibre-gl-worker.mjs`);

addProtocol(TERRAIN_PROTOCOL, async ({ url }, { signal }) => {
  const tilePath = getTilePath(url);
  if (tilePath === null) return { data: new ArrayBuffer(0) };
  const response = await fetch(tilePath, { signal });
  return { data: await response.arrayBuffer() };
});

/** Creates a flat maplibre-gl map that can load the terrain source. */
export function createMap(options: MapOptions): MapLibreMap {
  return new MapLibreMap({
    attributionControl: false,
    maxPitch: 0,
    fadeDuration: 0,
    // Automated browsers use software WebGL, where a camera animation per fix takes every core.
    reduceMotion: navigator.webdriver || undefined,
    ...options,
  });
}
