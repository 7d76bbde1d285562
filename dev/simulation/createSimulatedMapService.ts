import { createFakeMapService, type FakeMapService } from '@dev/fakes/fakeMapService';
import { renderSnapshot, renderThumbnail } from '@dev/map/renderSnapshot';

import { conditionsStore } from './conditions';
import { getPackKey, packsStore } from './packsStore';

/** Returns the fake MapService with persistent packs and images of the preview's terrain. */
export function createSimulatedMapService(): FakeMapService {
  const maps = createFakeMapService({
    initialPacks: packsStore.getState().packs,
    onPacksChange: (packs) => packsStore.setState({ packs }),
    renderSnapshot,
    renderThumbnail,
  });
  const { downloadPack } = maps;
  maps.downloadPack = (request, onProgress, signal) => {
    packsStore.setState(({ requests }) => ({
      requests: { ...requests, [getPackKey(request)]: request },
    }));
    const result = downloadPack(request, onProgress, signal);
    applyDownloadFailure(maps);
    return result;
  };
  return maps;
}

/** Fails the running download, if any, while the `downloadFailure` condition is set. */
export function applyDownloadFailure(maps: FakeMapService): void {
  const { downloadFailure } = conditionsStore.getState();
  if (downloadFailure !== 'none' && maps.getRunningRequest()) maps.failDownload(downloadFailure);
}
