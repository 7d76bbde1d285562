import type { FileService, OutgoingFile, SourceFile } from '@services/fileService';

import { createListenerSet } from './listenerSet';

/** `content` is the file's bytes, its text (stored as UTF-8), or the error that reading throws. */
export interface FakeFile {
  name: string | null;
  content: Uint8Array | string | Error;
}

type SharedFile = Omit<OutgoingFile, 'chunks'> & { content: string };

interface FakeFileServiceOptions {
  /** Supplies assets/data/sample-hike.gpx. Without it, reading the sample rejects. */
  loadSampleBytes?: () => Uint8Array | Promise<Uint8Array>;
  /** Answers `pickFiles` when nothing is queued. Without it, the user cancels. */
  pickFiles?: () => Promise<FakeFile[]>;
  /** Called after each successful `shareFile`. */
  onFileShared?: (file: SharedFile) => void;
}

export interface FakeFileService extends FileService {
  readonly sharedFiles: SharedFile[];
  /** Sets the result of one later `pickFiles` call. An error makes that call reject. */
  queuePickedFiles(files: FakeFile[] | Error): void;
  /** Without a subscriber, the files wait for the first one, as in a cold start. */
  deliverIncomingFiles(files: FakeFile[]): void;
  /** `shareFile` rejects for content longer than the free space. */
  setFreeByteCount(byteCount: number): void;
}

const DEFAULT_FREE_BYTE_COUNT = 32 * 1024 ** 3;

function createSourceFile({ name, content }: FakeFile): SourceFile {
  return {
    name,
    async readBytes(maxByteCount) {
      if (content instanceof Error) throw content;
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      return bytes.length > maxByteCount ? 'tooLarge' : bytes;
    },
  };
}

export function createFakeFileService(options: FakeFileServiceOptions = {}): FakeFileService {
  const sharedFiles: SharedFile[] = [];
  const pickerResults: (FakeFile[] | Error)[] = [];
  const listeners = createListenerSet<SourceFile[]>();
  const undeliveredFiles: SourceFile[] = [];
  let freeByteCount = DEFAULT_FREE_BYTE_COUNT;

  function flushIncomingFiles(): void {
    if (listeners.getCount() === 0 || undeliveredFiles.length === 0) return;
    listeners.emit(undeliveredFiles.splice(0));
  }

  return {
    sharedFiles,
    async pickFiles() {
      const result = pickerResults.shift() ?? (await options.pickFiles?.()) ?? [];
      if (result instanceof Error) throw result;
      return result.map(createSourceFile);
    },
    getSampleFile() {
      const name = 'sample-hike.gpx';
      return {
        name,
        async readBytes(maxByteCount) {
          const content =
            (await options.loadSampleBytes?.()) ?? new Error('options.loadSampleBytes is not set.');
          return createSourceFile({ name, content }).readBytes(maxByteCount);
        },
      };
    },
    subscribeToIncomingFiles(listener) {
      const unsubscribe = listeners.add(listener);
      flushIncomingFiles();
      return unsubscribe;
    },
    async shareFile({ chunks, ...description }) {
      let content = '';
      for await (const chunk of chunks) content += chunk;
      if (content.length > freeByteCount) {
        throw new Error(`Content length ${content.length} exceeds freeByteCount=${freeByteCount}.`);
      }
      const sharedFile = { ...description, content };
      sharedFiles.push(sharedFile);
      options.onFileShared?.(sharedFile);
    },
    getFreeByteCount: () => freeByteCount,
    queuePickedFiles(files) {
      pickerResults.push(files);
    },
    deliverIncomingFiles(files) {
      undeliveredFiles.push(...files.map(createSourceFile));
      flushIncomingFiles();
    },
    setFreeByteCount(byteCount) {
      freeByteCount = byteCount;
    },
  };
}
