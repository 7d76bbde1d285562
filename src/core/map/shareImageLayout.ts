import { line } from 'd3-shape';

import type { Bounds, LatLon } from '@core/geo/coordinates';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { thinLine } from '@core/track/thinnedLine';

import { fitBounds, getMetresPerPixel, getPixelOffset, type CameraPosition } from './camera';
import { getLinePositions } from './trackLine';

export const SHARE_IMAGE_SIZE_PX = 1080;
/** The snapshot is requested at twice the pixel density, so its labels are readable. */
export const SNAPSHOT_LOGICAL_SIZE = SHARE_IMAGE_SIZE_PX / 2;

/** In logical pixels. The bottom leaves room for the caption card. */
const TRACK_PADDING = { top: 32, right: 36, bottom: 200, left: 36 };
/** In logical pixels, and a fraction of the line's width. */
const MAX_LINE_ERROR = 1;

export function getShareImageCamera(bounds: Bounds): CameraPosition {
  const size = { width: SNAPSHOT_LOGICAL_SIZE, height: SNAPSHOT_LOGICAL_SIZE };
  return fitBounds(bounds, size, TRACK_PADDING);
}

/** Returns the image pixel at which a snapshot taken with `camera` shows `position`. */
export function projectToShareImage(position: LatLon, camera: CameraPosition): [number, number] {
  const { x, y } = getPixelOffset(position, camera);
  return [SHARE_IMAGE_SIZE_PX / 2 + 2 * x, SHARE_IMAGE_SIZE_PX / 2 + 2 * y];
}

export function buildShareImagePath(track: PreparedTrack, camera: CameraPosition): string {
  const drawLine = line().digits(1);
  const metresPerPixel = getMetresPerPixel(camera.center.lat, camera.zoom);
  return thinLine(track, MAX_LINE_ERROR * metresPerPixel)
    .map((pointIndices) => {
      const pixels = getLinePositions(track, pointIndices).map((position) =>
        projectToShareImage(position, camera),
      );
      return drawLine(pixels);
    })
    .join('');
}
