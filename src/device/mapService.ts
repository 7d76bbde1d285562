import type { MapService } from '@services/mapService';

import { downloadPack } from './map/downloadPack';
import { initializeMapbox } from './map/initializeMapbox';
import { fetchSnapshot } from './map/snapshots';
import { deletePacks, listPacks } from './map/storedPacks';
import { createThumbnailLoader } from './map/thumbnails';

/** Call it before any map mounts: it installs the request transform that adds the token. */
export function createMapService(accessToken: string | null): MapService {
  initializeMapbox(accessToken);
  return {
    hasAccessToken: Boolean(accessToken),
    fetchSnapshot: (request) => fetchSnapshot(request, accessToken),
    getStyleThumbnailUri: createThumbnailLoader(accessToken),
    listPacks,
    downloadPack: async (request, onProgress, signal) =>
      accessToken
        ? downloadPack(request, onProgress, signal)
        : { outcome: 'failed', errorCode: 'unauthorized' },
    deletePacks,
  };
}
