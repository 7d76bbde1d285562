import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { SourceFile } from '@services/fileService';

const CACHE_FILE_NAME = 'import.tmp';
// iOS copies an opened file to Documents/Inbox and a picked file to tmp/<bundle id>-Inbox.
const IOS_INBOX_FILE = /\/(Documents\/Inbox|tmp\/[^/]+-Inbox)\/[^/]+$/;

function deleteCopy(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // The copy was never made or is already gone. Neither must fail the import.
  }
}

/** Imports run one at a time, so they share one cache file. */
export async function readFileBytes(
  uri: string,
  maxByteCount: number,
): Promise<Uint8Array | 'tooLarge'> {
  const source = new File(uri);
  if (source.size > maxByteCount) return 'tooLarge';
  // A content provider may report no size or a wrong one; the size of a local copy is exact.
  const copy = new File(Paths.cache, CACHE_FILE_NAME);
  try {
    await source.copy(copy, { overwrite: true });
    return copy.size > maxByteCount ? 'tooLarge' : await copy.bytes();
  } finally {
    deleteCopy(copy.uri);
  }
}

export function createSourceFile(uri: string, name: string | null): SourceFile {
  return {
    name,
    readBytes: (maxByteCount) => readFileBytes(uri, maxByteCount),
    discard() {
      // Any other URI is the user's own file.
      if (Platform.OS === 'ios' && IOS_INBOX_FILE.test(uri)) deleteCopy(uri);
    },
  };
}
