import type { LatLon } from '@core/geo/coordinates';
import type { MapStyleId } from '@core/map/mapStyles';

export interface SnapshotRequest {
  styleId: MapStyleId;
  center: LatLon;
  /** At most two decimals. The world is `512 * 2 ** zoom` logical pixels wide. */
  zoom: number;
  /** Side of the square in logical pixels. The image has twice as many physical pixels. */
  logicalSize: number;
}

export type SnapshotResult = { uri: string } | { errorCode: 'noToken' | 'unreachable' | 'refused' };

export interface MapService {
  hasAccessToken: boolean;
  /** The image includes Mapbox's logo and attribution along its bottom edge. */
  fetchSnapshot(request: SnapshotRequest): Promise<SnapshotResult>;
  /** Resolves to an image URI, fetched once and then cached; null when it cannot be fetched. */
  getStyleThumbnailUri(styleId: MapStyleId): Promise<string | null>;
}
