import type { Unsubscribe } from './subscription';

export interface SourceFile {
  /** The name with its extension, or null when the source gives none. */
  name: string | null;
  /** Resolves to `'tooLarge'` without loading a file of more than `maxByteCount` bytes. */
  readBytes(maxByteCount: number): Promise<Uint8Array | 'tooLarge'>;
  /** Deletes the copy that the system made for Senda, where there is one. Never throws. */
  discard?(): void;
}

export interface OutgoingFile {
  name: string;
  mimeType: 'application/gpx+xml' | 'image/png';
  encoding: 'utf8' | 'base64';
  /** Written one after another, so that a large file is never one string. */
  chunks: AsyncIterable<string> | Iterable<string>;
}

export interface FileService {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(): Promise<SourceFile[]>;
  getSampleFile(): SourceFile;
  /** Reports files opened or shared from other apps, starting with the one that launched the app. */
  subscribeToIncomingFiles(listener: (files: SourceFile[]) => void): Unsubscribe;
  shareFile(file: OutgoingFile): Promise<void>;
  getFreeByteCount(): number;
}
