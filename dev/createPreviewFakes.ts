import { createBundledPoiService } from '@data/bundledPoiService';

import { saveFileToDisk, loadSampleBytes, pickBrowserFiles } from './browser/browserFiles';
import { loadKeyValueStore } from './browser/browserStorage';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { createFakeFileService } from './fakes/fakeFileService';
import { createFakeNetworkService } from './fakes/fakeNetworkService';
import { createSimulatedMapService } from './simulation/createSimulatedMapService';
import { SimulatedMapView } from './simulation/SimulatedMapView';

/** Returns the fakes, connected to the browser's storage, files, network and language. */
export async function createPreviewFakes(): Promise<FakeServices> {
  const fakes = createFakeServices({
    files: createFakeFileService({
      loadSampleBytes,
      pickFiles: pickBrowserFiles,
      onFileShared: saveFileToDisk,
    }),
    keyValueStore: await loadKeyValueStore(),
    maps: createSimulatedMapService(),
    network: createFakeNetworkService({ fetch }),
    pointsOfInterest: createBundledPoiService(),
    MapView: SimulatedMapView,
  });
  fakes.system.setLocaleTags([...navigator.languages]);
  return fakes;
}
