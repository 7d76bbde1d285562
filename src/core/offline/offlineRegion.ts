import type { Bounds } from '@core/geo/coordinates';
import type { MapStyleId } from '@core/map/mapStyles';

export const REGION_STATES = ['queued', 'downloading', 'complete', 'failed', 'paused'] as const;
export type RegionState = (typeof REGION_STATES)[number];

export const REGION_ERROR_CODES = [
  'unauthorized',
  'tileLimit',
  'noTiles',
  'packsMissing',
  'noSpace',
  'unknown',
] as const;
export type RegionErrorCode = (typeof REGION_ERROR_CODES)[number];

export const REGION_SHAPES = ['box', 'corridor'] as const;
export type RegionShape = (typeof REGION_SHAPES)[number];

export interface PackArea {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface PackStatus {
  /** True when every resource is stored and at least one of them is a tile. */
  isComplete: boolean;
  tileCount: number;
  tileBytes: number;
  /** Style, sprites and glyphs. The packs of one style share a single copy. */
  styleBytes: number;
}

export interface StoredPack extends PackStatus {
  regionId: string;
  /** Index into the region's `packAreas`. */
  areaIndex: number;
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
  /** Orders the queue. A later request always has a greater value. */
  requestedAtMs: number;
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

export function createQueuedRegion(
  plan: DownloadPlan,
  request: Pick<OfflineRegion, 'id' | 'trackId' | 'requestedAtMs'>,
): OfflineRegion {
  return {
    ...plan,
    ...request,
    state: 'queued',
    progress: 0,
    sizeBytes: 0,
    error: null,
    completedAt: null,
  };
}

/** Compares two plans of one track, whose points never change. */
export function isSamePlan(first: DownloadPlan, second: DownloadPlan): boolean {
  return (
    first.shape === second.shape &&
    first.styleId === second.styleId &&
    first.maxZoom === second.maxZoom
  );
}
