import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { SnapshotRequest, SnapshotResult } from '@services/mapService';

import { fetchImageBytes, getStaticImageUrl } from './staticImage';

/** A screen may still show an earlier snapshot while the next one arrives. */
const KEPT_SNAPSHOT_COUNT = 2;

export async function fetchSnapshot(
  request: SnapshotRequest,
  accessToken: string | null,
): Promise<SnapshotResult> {
  if (!accessToken) return { errorCode: 'noToken' };
  try {
    const bytes = await fetchImageBytes(getStaticImageUrl(request, accessToken));
    return bytes ? { uri: saveSnapshot(bytes) } : { errorCode: 'refused' };
  } catch {
    return { errorCode: 'unreachable' };
  }
}

function saveSnapshot(bytes: Uint8Array): string {
  const directory = new Directory(Paths.cache, 'map-snapshots');
  directory.create({ idempotent: true });
  const newestFirst = directory.list().sort((a, b) => (a.name < b.name ? 1 : -1));
  for (const oldFile of newestFirst.slice(KEPT_SNAPSHOT_COUNT)) oldFile.delete();

  // Image views cache by URI, so a reused name would show the previous map.
  const file = new File(directory, `${Date.now()}-${randomUUID()}.png`);
  file.write(bytes);
  return file.uri;
}
