import type { MapStyleId } from '@core/map/mapStyles';
import type { SnapshotRequest } from '@services/mapService';

import { createMap } from './createMap';
import { createMapStyle } from './createMapStyle';
import { TERRAIN_PALETTES } from './terrainPalettes';
import { WORLD_BOUNDS } from './terrainSource';

const PIXEL_RATIO = 2;
const THUMBNAIL_VIEW = { center: { lat: 28.1825, lon: 85.3425 }, zoom: 12.6, logicalSize: 96 };
const ATTRIBUTION_TEXT = '© Mapbox © OpenStreetMap';
const ATTRIBUTION_MARGIN_PX = 16;

/** Draws the terrain in an off-screen map and copies it to a 2D canvas. */
async function drawTerrain(request: SnapshotRequest): Promise<CanvasRenderingContext2D> {
  const { styleId, center, zoom, logicalSize } = request;
  const container = document.body.appendChild(document.createElement('div'));
  container.style.cssText = `position: fixed; right: 100%; width: ${logicalSize}px; height: ${logicalSize}px`;
  const backgroundColor = TERRAIN_PALETTES[styleId].land;
  const content = { styleId, backgroundColor, isTerrainVisible: true, sources: {}, layers: [] };
  const map = createMap({
    container,
    center,
    zoom,
    style: createMapStyle(content, [WORLD_BOUNDS]),
    interactive: false,
    pixelRatio: PIXEL_RATIO,
    canvasContextAttributes: { preserveDrawingBuffer: true },
  });
  try {
    await map.once('idle');
    const { width, height } = map.getCanvas();
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    context.drawImage(map.getCanvas(), 0, 0);
    return context;
  } finally {
    map.remove();
    container.remove();
  }
}

/** Resolves to a PNG data URI with the attribution along its bottom edge. */
export async function renderSnapshot(request: SnapshotRequest): Promise<string> {
  const context = await drawTerrain(request);
  const anchorPx = context.canvas.width - ATTRIBUTION_MARGIN_PX;
  context.font = '20px AtkinsonHyperlegibleNext_500Medium';
  context.textAlign = 'right';
  context.lineWidth = 6;
  context.lineJoin = 'round';
  context.strokeStyle = TERRAIN_PALETTES[request.styleId].labelHalo;
  context.strokeText(ATTRIBUTION_TEXT, anchorPx, anchorPx);
  context.fillStyle = TERRAIN_PALETTES[request.styleId].label;
  context.fillText(ATTRIBUTION_TEXT, anchorPx, anchorPx);
  return context.canvas.toDataURL('image/png');
}

export async function renderThumbnail(styleId: MapStyleId): Promise<string> {
  const context = await drawTerrain({ ...THUMBNAIL_VIEW, styleId });
  return context.canvas.toDataURL('image/png');
}
