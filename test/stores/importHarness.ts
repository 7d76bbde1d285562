import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createFakeFileService, type FakeFile } from '@dev/fakes/fakeFileService';
import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import type { ImportStage } from '@state/import/importItem';
import { createStores } from '@state/stores';
import { createSingleTrackGpx } from '@test/tracks/trackFiles';

/** Creates the real stores over fakes, with shortcuts that drive an import, and loads nothing. */
export function createImportHarness(keyValueStore = createFakeKeyValueStore()) {
  const loadSampleBytes = () => new TextEncoder().encode(createSingleTrackGpx('Sample'));
  const files = createFakeFileService({ loadSampleBytes });
  const services = createFakeServices({ files, keyValueStore });
  const { toasts, library, imports } = createStores(services);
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
