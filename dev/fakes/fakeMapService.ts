import type { MapStyleId } from '@core/map/mapStyles';
import type { MapService, SnapshotRequest, SnapshotResult } from '@services/mapService';

import { createFakePacks, type FakePackOptions } from './fakePacks';

/** One pale green pixel. */
const FIXED_PNG_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGO4+vgIAAUNAn2Edl1TAAAAAElFTkSuQmCC';

type SnapshotErrorCode = Extract<SnapshotResult, { errorCode: string }>['errorCode'];

interface FakeMapServiceOptions extends FakePackOptions {
  hasAccessToken?: boolean;
  /** Resolves to an image URI that replaces the fixed PNG in snapshots. */
  renderSnapshot?: (request: SnapshotRequest) => Promise<string>;
  /** Resolves to an image URI that replaces the fixed PNG in thumbnails. */
  renderThumbnail?: (styleId: MapStyleId) => Promise<string>;
}

export type FakeMapService = ReturnType<typeof createFakeMapService>;

export function createFakeMapService(options: FakeMapServiceOptions = {}) {
  const { renderSnapshot, renderThumbnail } = options;
  const thumbnailUris = new Map<MapStyleId, string>();
  const snapshotRequests: SnapshotRequest[] = [];
  const conditions = { isOnline: true, hasAccessToken: options.hasAccessToken ?? true };
  let snapshotErrorCode: SnapshotErrorCode | null = null;

  const service = {
    ...createFakePacks(options, conditions),
    hasAccessToken: conditions.hasAccessToken,
    snapshotRequests,

    async fetchSnapshot(request: SnapshotRequest): Promise<SnapshotResult> {
      snapshotRequests.push(request);
      if (!conditions.hasAccessToken) return { errorCode: 'noToken' };
      if (!conditions.isOnline) return { errorCode: 'unreachable' };
      if (snapshotErrorCode) return { errorCode: snapshotErrorCode };
      return { uri: (await renderSnapshot?.(request)) ?? FIXED_PNG_URI };
    },

    async getStyleThumbnailUri(styleId: MapStyleId): Promise<string | null> {
      if (!thumbnailUris.has(styleId) && conditions.hasAccessToken && conditions.isOnline) {
        thumbnailUris.set(styleId, (await renderThumbnail?.(styleId)) ?? FIXED_PNG_URI);
      }
      return thumbnailUris.get(styleId) ?? null;
    },

    /** Offline, downloads stall without an error and images are unreachable. */
    setOnline(isOnline: boolean): void {
      conditions.isOnline = isOnline;
    },

    setHasAccessToken(hasAccessToken: boolean): void {
      conditions.hasAccessToken = hasAccessToken;
      service.hasAccessToken = hasAccessToken;
    },

    /** Every snapshot fails with `errorCode` until it is reset to null. */
    setSnapshotError(errorCode: SnapshotErrorCode | null): void {
      snapshotErrorCode = errorCode;
    },
  };
  return service satisfies MapService;
}
