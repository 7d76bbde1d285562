import { MAX_FILE_BYTE_COUNT } from '@core/parsing/parseDocument';
import { readTrackFile, type TrackFile } from '@core/parsing/readTrackFile';
import { TrackFileError } from '@core/parsing/trackFileError';
import { createCheckpoint } from '@core/scheduling/checkpoint';
import type { SerialQueue } from '@core/scheduling/serialQueue';
import type { NetworkService } from '@services/networkService';
import type { Stores } from '@state/stores';

import { downloadFile } from './downloadFile';
import type { ImportFailure, ImportSelection, ImportStage } from './importItem';
import { createPreview, findDuplicateId, selectDrafts } from './importPreview';
import { getSourceFileName, type ImportSource } from './importSource';

/** The import of one file. A method that does not apply to the current stage does nothing. */
export interface ImportJob {
  source: ImportSource;
  isRunning(): boolean;
  start(): Promise<void>;
  savePreview(selection: ImportSelection): Promise<void>;
  saveAnyway(): Promise<void>;
  cancel(): void;
}

interface ImportJobContext extends Pick<Stores, 'i18n' | 'connectivity' | 'library'> {
  network: NetworkService;
  enqueue: SerialQueue;
  onStageChange(stage: ImportStage): void;
}

type Step = Extract<ImportStage, { status: 'running' }>['step'];

const SAVE_FAILED: ImportFailure = { status: 'failed', errorCode: 'saveFailed' };

export function createImportJob(source: ImportSource, context: ImportJobContext): ImportJob {
  const { i18n, connectivity, library, network, enqueue } = context;
  const controller = new AbortController();
  const { signal } = controller;
  let stage: ImportStage = { status: 'queued' };
  /** What the user may still save. It is released once saved, since its points can be large. */
  let unsaved: { file: TrackFile; selection: ImportSelection } | null = null;

  function setStage(nextStage: ImportStage): void {
    stage = nextStage;
    context.onStageChange(stage);
  }

  /** Reports whole percents only, so that a large file causes at most 100 renders a step. */
  function reportProgress(step: Step, fraction: number | null): void {
    const progress = fraction === null ? null : Math.floor(fraction * 100) / 100;
    if (stage.status === 'running' && stage.step === step && stage.progress === progress) return;
    setStage({ status: 'running', step, progress });
  }

  async function loadBytes(): Promise<Uint8Array | ImportFailure> {
    if (source.type === 'url') {
      reportProgress('downloading', null);
      return downloadFile(source.url, {
        network,
        signal,
        isOnline: () => connectivity.getState().isOnline,
        onProgress: (fraction) => reportProgress('downloading', fraction),
      });
    }
    reportProgress('reading', 0);
    const bytes = await source.file.readBytes(MAX_FILE_BYTE_COUNT);
    return bytes === 'tooLarge' ? { status: 'failed', errorCode: 'tooLarge' } : bytes;
  }

  async function readFile(): Promise<TrackFile | ImportFailure> {
    try {
      const bytes = await loadBytes();
      if ('status' in bytes) return bytes;
      return await readTrackFile(bytes, {
        fileName: getSourceFileName(source),
        defaultName: i18n.t('import.defaultName'),
        checkpoint: createCheckpoint(signal),
        onProgress: (fraction) => reportProgress('reading', fraction),
      });
    } catch (error) {
      const errorCode = error instanceof TrackFileError ? error.code : 'unreadable';
      return { status: 'failed', errorCode };
    }
  }

  /** Resolves to the `saved` stage, or to `failureStage` with nothing saved. */
  async function save(
    file: TrackFile,
    selection: ImportSelection,
    failureStage: ImportStage,
  ): Promise<ImportStage> {
    const { addTracks, deleteTrack } = library.getState();
    const checkpoint = createCheckpoint(signal);
    reportProgress('saving', 1);
    try {
      await checkpoint();
      const drafts = await selectDrafts(file, selection, checkpoint);
      const trackIds = (await addTracks(drafts, source.type, checkpoint)).map(({ id }) => id);
      // A cancellation during the last write comes too late for the checkpoint.
      if (signal.aborted) for (const trackId of trackIds) await deleteTrack(trackId);
      unsaved = null;
      return { status: 'saved', trackIds, isTruncated: file.isTruncated };
    } catch {
      return failureStage;
    }
  }

  async function saveUnlessDuplicate(
    file: TrackFile,
    selection: ImportSelection,
    failureStage: ImportStage,
  ): Promise<ImportStage> {
    const trackId = findDuplicateId(file.draft, library.getState().tracks);
    return trackId ? { status: 'duplicate', trackId } : save(file, selection, failureStage);
  }

  async function importSource(): Promise<ImportStage> {
    // A file that launches the app arrives before the library is read.
    if (library.getState().status !== 'ready') await library.getState().loadLibrary();
    if (signal.aborted) return stage;
    const file = await readFile();
    if ('status' in file) return file;
    unsaved = { file, selection: { kind: 'default', name: file.draft.name } };
    if (source.type !== 'shared' && file.parts.length === 0) {
      return saveUnlessDuplicate(file, unsaved.selection, SAVE_FAILED);
    }
    const preview = createPreview(file, library.getState().tracks);
    return { status: 'preview', preview, hasSaveFailed: false };
  }

  function enqueueSave(runSave: () => Promise<ImportStage>): Promise<void> {
    // Leaving the current stage at once makes the second tap of a double tap do nothing.
    reportProgress('saving', 1);
    return enqueue(async () => setStage(await runSave()));
  }

  return {
    source,
    isRunning: () => stage.status === 'queued' || stage.status === 'running',
    start: () =>
      enqueue(async () => {
        setStage(await importSource());
        if (source.type !== 'url') source.file.discard?.();
      }),
    async savePreview(selection) {
      if (stage.status !== 'preview' || unsaved === null) return;
      if (selection.kind === 'parts' && selection.partIndices.length === 0) return;
      unsaved.selection = selection;
      const { file } = unsaved;
      const failureStage = { ...stage, hasSaveFailed: true };
      // The user has accepted a duplicate that the preview showed, but not one saved since.
      const needsCheck = selection.kind === 'default' && stage.preview.duplicateTrackId === null;
      const saveFile = needsCheck ? saveUnlessDuplicate : save;
      await enqueueSave(() => saveFile(file, selection, failureStage));
    },
    async saveAnyway() {
      if ((stage.status !== 'duplicate' && stage.status !== 'failed') || unsaved === null) return;
      const { file, selection } = unsaved;
      await enqueueSave(() => save(file, selection, SAVE_FAILED));
    },
    cancel: () => controller.abort(),
  };
}
