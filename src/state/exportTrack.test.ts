import { createImportHarness } from '@test/stores/importHarness';
import { createSingleTrackGpx, readContent } from '@test/tracks/trackFiles';

import { exportTrack } from './exportTrack';

async function createStoresWithTrack() {
  const stores = createImportHarness();
  await stores.importContents(createSingleTrackGpx('Lac/Col'));
  return { stores, services: stores.services, summary: stores.library.getState().tracks[0]! };
}

test('shares a GPX file named after the track', async () => {
  const { stores, services, summary } = await createStoresWithTrack();
  await exportTrack(services, stores, summary);
  expect(services.files.sharedFiles).toMatchObject([
    { name: 'Lac Col.gpx', mimeType: 'application/gpx+xml', encoding: 'utf8' },
  ]);
});

test('importing an export finds the original track', async () => {
  const { stores, services, summary } = await createStoresWithTrack();
  await exportTrack(services, stores, summary);
  await stores.importContents(services.files.sharedFiles[0]!.content);
  expect(stores.getStages()[1]).toEqual({ status: 'duplicate', trackId: summary.id });
});

test('exports a reversed track from its end', async () => {
  const { stores, services, summary } = await createStoresWithTrack();
  await exportTrack(services, stores, { ...summary, isReversed: true });
  const { draft } = await readContent(services.files.sharedFiles[0]!.content);
  expect([...draft.content.geometry.lats]).toEqual([45.002, 45.001, 45]);
});

test('shows a toast when the file cannot be written', async () => {
  const { stores, services, summary } = await createStoresWithTrack();
  services.files.setFreeByteCount(0);
  await exportTrack(services, stores, summary);
  expect(stores.toasts.getState().lastToast?.messageKey).toBe('exportFailed');
});
