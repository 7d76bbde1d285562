import type { SourceFormat } from '@core/track/track';

import { TrackFileError, type TrackFileErrorCode } from './trackFileError';

const BINARY_SIGNATURES: { offset: number; signature: string; code: TrackFileErrorCode }[] = [
  { offset: 8, signature: '.FIT', code: 'fitFile' },
  { offset: 0, signature: 'PK\x03\x04', code: 'archive' },
  { offset: 0, signature: '\x1f\x8b', code: 'archive' },
];
const HEADER_BYTE_COUNT = 1024;

// The parser reports a lower-case `<!doctype html>` as an element.
const HTML_ELEMENT = /^(!doctype|html|head|body|meta|title|link|script|style|div|h1|p|a|br)$/i;

/** Throws `TrackFileError` when the first bytes show that the file is not XML. */
export function checkFileHeader(bytes: Uint8Array): void {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  if (bytes.length <= HEADER_BYTE_COUNT && header.trim() === '') {
    throw new TrackFileError('emptyFile');
  }
  for (const { offset, signature, code } of BINARY_SIGNATURES) {
    if (header.startsWith(signature, offset)) throw new TrackFileError(code);
  }
}

/** Throws `TrackFileError` when `rootName` belongs to neither GPX nor TCX. */
export function getSourceFormat(rootName: string): SourceFormat {
  if (rootName === 'gpx') return 'gpx';
  if (rootName === 'TrainingCenterDatabase') return 'tcx';
  if (rootName === 'kml') throw new TrackFileError('kmlFile');
  throw new TrackFileError(HTML_ELEMENT.test(rootName) ? 'webPage' : 'unknownFormat');
}
