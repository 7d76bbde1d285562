import { Directory, File, Paths } from 'expo-file-system';

import type { MapStyleId } from '@core/map/mapStyles';
import { createSerialQueue, type SerialQueue } from '@core/scheduling/serialQueue';
import type { MapService } from '@services/mapService';

import { fetchImageBytes, getStaticImageUrl } from './staticImage';

/** Chamonix has a town, forest and relief. A fixed view discloses nothing about the user. */
const THUMBNAIL_VIEW = { center: { lat: 45.9237, lon: 6.8694 }, zoom: 12, logicalSize: 128 };

export function createThumbnailLoader(
  accessToken: string | null,
): MapService['getStyleThumbnailUri'] {
  // Each request is billed, so concurrent calls for one style wait for the first one's file.
  const queues: Partial<Record<MapStyleId, SerialQueue>> = {};
  return (styleId) => {
    const enqueue = (queues[styleId] ??= createSerialQueue());
    return enqueue(() => loadThumbnail(styleId, accessToken)).catch(() => null);
  };
}

async function loadThumbnail(
  styleId: MapStyleId,
  accessToken: string | null,
): Promise<string | null> {
  const directory = new Directory(Paths.cache, 'map-thumbnails');
  const file = new File(directory, `${styleId}.png`);
  if (file.exists) return file.uri;
  if (!accessToken) return null;

  // The map behind the style switcher carries the logo and the attribution.
  const url = getStaticImageUrl({ styleId, ...THUMBNAIL_VIEW }, accessToken);
  const bytes = await fetchImageBytes(`${url}&logo=false&attribution=false`);
  if (!bytes) return null;

  // A write is not atomic, and a truncated file under the final name would never be replaced.
  directory.create({ idempotent: true });
  const temporaryFile = new File(directory, `${styleId}.tmp`);
  temporaryFile.write(bytes);
  await temporaryFile.move(file);
  return file.uri;
}
