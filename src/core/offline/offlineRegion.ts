import type { Bounds } from '@core/geo/coordinates';
import type { MapStyleId } from '@core/map/mapStyles';

export type RegionState = 'queued' | 'downloading' | 'complete' | 'failed' | 'paused';

export type RegionErrorCode =
  'unauthorized' | 'tileLimit' | 'noTiles' | 'packsMissing' | 'noSpace' | 'unknown';

export type RegionShape = 'box' | 'corridor';

export interface PackArea {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

/** What a download would fetch. */
export interface DownloadPlan {
  shape: RegionShape;
  styleId: MapStyleId;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  packAreas: PackArea[];
  tileCount: number;
  estimatedBytes: number;
}

export type DownloadRefusal = 'tooLarge' | 'noSpace';

export interface OfflineRegion extends DownloadPlan {
  id: string;
  trackId: string;
  state: RegionState;
  /** From 0 to 1. */
  progress: number;
  sizeBytes: number;
  error: RegionErrorCode | null;
  completedAt: string | null;
}

/** A saved region stays until the download that replaces it is complete. */
export interface TrackRegions {
  saved: OfflineRegion | undefined;
  pending: OfflineRegion | undefined;
}

export function getTrackRegions(regions: OfflineRegion[], trackId: string): TrackRegions {
  const trackRegions = regions.filter((region) => region.trackId === trackId);
  return {
    saved: trackRegions.find((region) => region.state === 'complete'),
    pending: trackRegions.find((region) => region.state !== 'complete'),
  };
}
