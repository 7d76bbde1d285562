import type { LatLon } from '@core/geo/coordinates';
import type { MapStyleId } from '@core/map/mapStyles';
import type {
  PackArea,
  PackStatus,
  RegionErrorCode,
  StoredPack,
} from '@core/offline/offlineRegion';

export interface SnapshotRequest {
  styleId: MapStyleId;
  center: LatLon;
  /** At most two decimals. The world is `512 * 2 ** zoom` logical pixels wide. */
  zoom: number;
  /** Side of the square in logical pixels. The image has twice as many physical pixels. */
  logicalSize: number;
}

export type SnapshotResult = { uri: string } | { errorCode: 'noToken' | 'unreachable' | 'refused' };

export interface PackRequest {
  regionId: string;
  /** Index of `area` in the region's `packAreas`. With `regionId` it identifies the pack. */
  areaIndex: number;
  styleId: MapStyleId;
  area: PackArea;
}

export type PackResult =
  | { outcome: 'complete'; status: PackStatus }
  | { outcome: 'aborted' }
  | { outcome: 'failed'; errorCode: RegionErrorCode };

export interface MapService {
  hasAccessToken: boolean;
  /** The image includes Mapbox's logo and attribution along its bottom edge. */
  fetchSnapshot(request: SnapshotRequest): Promise<SnapshotResult>;
  /** Resolves to an image URI, fetched once and then cached; null when it cannot be fetched. */
  getStyleThumbnailUri(styleId: MapStyleId): Promise<string | null>;
  /** Rejects when the tile database cannot be read. */
  listPacks(): Promise<StoredPack[]>;
  /**
   * Creates the pack or resumes it, and settles once it has stopped downloading. It keeps waiting
   * while the network is down. `onProgress` counts restart from zero on a resume. Call it for one
   * pack at a time. Rejects when the tile database fails.
   */
  downloadPack(
    request: PackRequest,
    onProgress: (status: PackStatus) => void,
    signal: AbortSignal,
  ): Promise<PackResult>;
  /** Deletes every pack of a region. None of them may be downloading. */
  deletePacks(regionId: string): Promise<void>;
}
