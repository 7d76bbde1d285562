import { unwrapLon } from '@core/geo/coordinates';
import { MAP_STYLES } from '@core/map/mapStyles';
import type { SnapshotRequest } from '@services/mapService';

const TIMEOUT_MS = 15_000;

export function getStaticImageUrl(request: SnapshotRequest, accessToken: string): string {
  const { styleId, center, zoom, logicalSize } = request;
  // Fixed notation: JavaScript prints a coordinate near zero with an exponent.
  const camera = `${unwrapLon(center.lon, 0).toFixed(6)},${center.lat.toFixed(6)},${zoom}`;
  const path = `${MAP_STYLES[styleId].mapboxPath}/static/${camera}/${logicalSize}x${logicalSize}@2x`;
  return `https://api.mapbox.com/styles/v1/${path}?access_token=${encodeURIComponent(accessToken)}`;
}

/** Resolves to null for a 4xx status. Rejects on a 5xx status, a network failure or a timeout. */
export async function fetchImageBytes(url: string): Promise<Uint8Array | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { credentials: 'omit', signal: controller.signal });
    if (response.status >= 500) throw new Error(`Mapbox returned HTTP status ${response.status}.`);
    return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
  } finally {
    clearTimeout(timer);
  }
}
