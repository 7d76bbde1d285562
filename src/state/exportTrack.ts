import { createSafeFileName } from '@core/export/fileName';
import { writeGpx } from '@core/export/gpxWriter';
import { createCheckpoint } from '@core/scheduling/checkpoint';
import type { TrackSummary } from '@core/track/track';
import type { Services } from '@services/services';

import type { Stores } from './stores';

/** Shares a track as GPX, in its current direction. A failure shows a toast and does not reject. */
export async function exportTrack(
  services: Pick<Services, 'files'>,
  stores: Pick<Stores, 'library' | 'toasts'>,
  summary: TrackSummary,
): Promise<void> {
  try {
    const track = await stores.library.getState().openTrack(summary);
    await services.files.shareFile({
      name: createSafeFileName(summary.name, 'gpx'),
      mimeType: 'application/gpx+xml',
      encoding: 'utf8',
      chunks: writeGpx(summary.name, track, createCheckpoint()),
    });
  } catch {
    stores.toasts.getState().showToast({ kind: 'error', messageKey: 'exportFailed' });
  }
}
