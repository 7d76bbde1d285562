import { createStore, type StoreApi } from 'zustand';

import { createSerialQueue } from '@core/scheduling/serialQueue';
import type { SourceFile } from '@services/fileService';
import type { Services } from '@services/services';
import type { Stores } from '@state/stores';

import type { ImportItem, ImportSelection, ImportStage } from './importItem';
import { createImportJob, type ImportJob } from './importJob';
import { getSourceFileName, type ImportSource } from './importSource';

/**
 * One workflow for every source. Items run one at a time. An item stops at `preview` when it came
 * from another app or holds several tracks; otherwise it is saved at once. No action rejects.
 */
interface ImportState {
  items: ImportItem[];
  importFromDevice(): Promise<void>;
  importSample(): Promise<void>;
  /** `url` is the output of `trackUrlSchema`. */
  importFromUrl(url: string): Promise<void>;
  savePreview(itemId: string, selection: ImportSelection): Promise<void>;
  /** Saves a `duplicate` item anyway, or repeats the save of one that failed with `saveFailed`. */
  saveItem(itemId: string): Promise<void>;
  /** Removes the items and cancels the unfinished ones. A cancelled item saves nothing. */
  dismissAllItems(): void;
}

export type ImportStore = StoreApi<ImportState>;

function getSourceKey(source: ImportSource): string {
  return source.type === 'url' ? source.url : source.type;
}

export function createImportStore(
  services: Pick<Services, 'files' | 'network'>,
  stores: Pick<Stores, 'i18n' | 'toasts' | 'connectivity' | 'library'>,
): ImportStore {
  const enqueue = createSerialQueue();
  const jobsByItemId = new Map<string, ImportJob>();
  let isPickerOpen = false;
  let itemCount = 0;

  function setStage(itemId: string, stage: ImportStage): void {
    if (!jobsByItemId.has(itemId)) return;
    store.setState(({ items }) => ({
      items: items.map((item) => (item.id === itemId ? { ...item, stage } : item)),
    }));
  }

  async function importSources(sources: ImportSource[]): Promise<void> {
    const newItems: ImportItem[] = [];
    const runs = sources.map((source) => {
      const id = `import-${++itemCount}`;
      const job = createImportJob(source, {
        ...stores,
        network: services.network,
        enqueue,
        onStageChange: (stage) => setStage(id, stage),
      });
      jobsByItemId.set(id, job);
      const fileName = getSourceFileName(source);
      newItems.push({ id, sourceType: source.type, fileName, stage: { status: 'queued' } });
      return job.start();
    });
    store.setState(({ items }) => ({ items: [...items, ...newItems] }));
    await Promise.all(runs);
  }

  /** Ignores a double tap: a second request for a source whose import is still running. */
  async function importOnce(source: ImportSource): Promise<void> {
    const isRunning = [...jobsByItemId.values()].some(
      (job) => job.isRunning() && getSourceKey(job.source) === getSourceKey(source),
    );
    if (!isRunning) await importSources([source]);
  }

  async function pickFiles(): Promise<SourceFile[]> {
    try {
      return await services.files.pickFiles();
    } catch {
      stores.toasts.getState().showToast({ kind: 'error', messageKey: 'pickerFailed' });
      return [];
    }
  }

  const store = createStore<ImportState>((set) => ({
    items: [],
    async importFromDevice() {
      if (isPickerOpen) return;
      isPickerOpen = true;
      const files = await pickFiles();
      isPickerOpen = false;
      if (files.length > 0) await importSources(files.map((file) => ({ type: 'file', file })));
    },
    importSample: () => importOnce({ type: 'sample', file: services.files.getSampleFile() }),
    importFromUrl: (url) => importOnce({ type: 'url', url }),
    savePreview: async (itemId, selection) => jobsByItemId.get(itemId)?.savePreview(selection),
    saveItem: async (itemId) => jobsByItemId.get(itemId)?.saveAnyway(),
    dismissAllItems() {
      jobsByItemId.forEach((job) => job.cancel());
      jobsByItemId.clear();
      set({ items: [] });
    },
  }));

  services.files.subscribeToIncomingFiles((files) => {
    void importSources(files.map((file) => ({ type: 'shared', file })));
  });
  return store;
}
