import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import type { Checkpoint } from '@core/scheduling/checkpoint';

import { createDocumentBuilder, type DocumentBuilder } from './documentBuilder';
import { UNUSED_ELEMENTS } from './elementRoles';
import { checkFileHeader, getSourceFormat } from './fileFormat';
import type { TrackDocument } from './trackDocument';
import { TrackFileError } from './trackFileError';
import { createXmlStream } from './xmlStream';

export const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;
const SLICE_BYTE_COUNT = 16 * 1024;
const MAX_BYTE_COUNT_BEFORE_ROOT = 256 * 1024;

export interface ParseOptions {
  checkpoint: Checkpoint;
  /** Receives the fraction of the bytes that has been parsed. */
  onProgress?: (fraction: number) => void;
  sliceByteCount?: number;
}

/** Decodes and parses a GPX or TCX file in slices. Rejects with `TrackFileError` for any other. */
export async function parseDocument(
  bytes: Uint8Array,
  { checkpoint, onProgress, sliceByteCount = SLICE_BYTE_COUNT }: ParseOptions,
): Promise<TrackDocument> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) throw new TrackFileError('tooLarge');
  checkFileHeader(bytes);

  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' }));
  let builder: DocumentBuilder | undefined;
  const stream = createXmlStream((rootName) => {
    builder = createDocumentBuilder(getSourceFormat(rootName));
    return builder;
  }, UNUSED_ELEMENTS);

  for (let start = 0; start < bytes.length; start += sliceByteCount) {
    if (builder === undefined && start > MAX_BYTE_COUNT_BEFORE_ROOT) break;
    const end = Math.min(start + sliceByteCount, bytes.length);
    stream.write(decoder.decode(bytes.subarray(start, end), { stream: true }));
    onProgress?.(end / bytes.length);
    await checkpoint();
  }
  if (builder === undefined) throw new TrackFileError('unknownFormat');
  return builder.finish(stream.getOpenElements());
}
