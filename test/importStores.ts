import { createFakeFileService, type FakeFile } from '@dev/fakes/fakeFileService';
import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import { createFakeNetworkService } from '@dev/fakes/fakeNetworkService';
import { createFakeSystemService } from '@dev/fakes/fakeSystemService';
import { createI18n } from '@i18n/createI18n';
import { createConnectivityStore } from '@state/connectivityStore';
import type { ImportStage } from '@state/import/importItem';
import { createImportStore } from '@state/import/importStore';
import { createLibraryStore } from '@state/library/libraryStore';
import { createSettingsStore } from '@state/settingsStore';
import { createToastStore } from '@state/toastStore';

import { createSingleTrackGpx } from './trackFiles';

/** Creates the real stores that import and export use, over fakes, and shortcuts to drive them. */
export function createImportStores(keyValueStore = createFakeKeyValueStore()) {
  const loadSampleBytes = () => new TextEncoder().encode(createSingleTrackGpx('Sample'));
  const services = {
    files: createFakeFileService({ loadSampleBytes }),
    network: createFakeNetworkService(),
    system: createFakeSystemService(),
    keyValueStore,
  };
  const i18n = createI18n();
  const toasts = createToastStore();
  const connectivity = createConnectivityStore(services.network);
  const settings = createSettingsStore(services, { i18n, toasts });
  const library = createLibraryStore(services, { settings, toasts });
  const imports = createImportStore(services, { i18n, toasts, connectivity, library });
  const getStages = () => imports.getState().items.map(({ stage }) => stage);

  return {
    services,
    toasts,
    library,
    imports,
    getStages,
    getItemId: (index = 0) => imports.getState().items[index]!.id,
    getTrackNames: () => library.getState().tracks.map(({ name }) => name),
    importContents(...contents: FakeFile['content'][]): Promise<void> {
      services.files.queuePickedFiles(contents.map((content) => ({ name: 'walk.gpx', content })));
      return imports.getState().importFromDevice();
    },
    /** Resolves at the first state in which the last item's stage satisfies `isExpected`. */
    waitForStage(isExpected: (stage: ImportStage) => boolean): Promise<void> {
      return new Promise((resolve) => {
        imports.subscribe(({ items }) => {
          const stage = items[items.length - 1]?.stage;
          if (stage && isExpected(stage)) resolve();
        });
      });
    },
  };
}
