import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { MAX_FILE_BYTE_COUNT } from '@core/parsing/parseDocument';
import { readTrackFile, type TrackFile } from '@core/parsing/readTrackFile';
import { TrackFileError } from '@core/parsing/trackFileError';
import { createCheckpoint } from '@core/scheduling/checkpoint';
import english from '@i18n/locales/en.json';

/** Reads a file with the app's importer. Rejects with `TrackFileError` or a file system error. */
export async function readTrackFileFromDisk(filePath: string): Promise<TrackFile> {
  if ((await stat(filePath)).size > MAX_FILE_BYTE_COUNT) throw new TrackFileError('tooLarge');
  return readTrackFile(await readFile(filePath), {
    fileName: path.basename(filePath),
    defaultName: english.import.defaultName,
    checkpoint: createCheckpoint(),
  });
}
