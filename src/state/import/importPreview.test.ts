import { readFileSync } from 'node:fs';

import { createImportHarness } from '@test/stores/importHarness';
import { createGpx, createPointElements, createTrackElement } from '@test/tracks/trackFiles';

const COURSE = readFileSync('test/fixtures/tracks/course.tcx');
const TREK = createGpx(
  '<wpt lat="45" lon="6"><name>Start</name></wpt>' +
    '<wpt lat="45.01" lon="6"><name>Hut</name></wpt>' +
    '<wpt lat="45.1" lon="6"><name>Station</name></wpt>' +
    createTrackElement('Stage', createPointElements(11, 45)) +
    createTrackElement('Stage', createPointElements(11, 45.01)),
);

async function previewContents(...contents: (string | Uint8Array)[]) {
  const stores = createImportHarness();
  stores.services.files.deliverIncomingFiles(contents.map((content) => ({ name: null, content })));
  await stores.waitForStage(({ status }) => status === 'preview');
  return {
    ...stores,
    saveDefault: (name: string, index = 0) =>
      stores.imports.getState().savePreview(stores.getItemId(index), { kind: 'default', name }),
    saveParts: (partIndices: number[]) =>
      stores.imports.getState().savePreview(stores.getItemId(), { kind: 'parts', partIndices }),
    /** In the library's order on screen, which is newest first. */
    async loadWaypointNames() {
      const { tracks, openTrack } = stores.library.getState();
      const preparedTracks = await Promise.all([...tracks].reverse().map(openTrack));
      return preparedTracks.map(({ waypoints }) => waypoints.map(({ name }) => name));
    },
  };
}

test('previews a shared TCX file without saving it', async () => {
  const { getStages, getTrackNames } = await previewContents(COURSE);
  expect(getStages()).toMatchObject([{ preview: { name: 'Test trail', waypointCount: 1 } }]);
  expect(getTrackNames()).toEqual([]);
});

test('saves a preview under the edited name', async () => {
  const { saveDefault, library } = await previewContents(COURSE);
  await saveDefault(' Ridge ');
  expect(library.getState().tracks).toMatchObject([
    { name: 'Ridge', sourceType: 'shared', sourceFormat: 'tcx' },
  ]);
});

test('saves a preview once on a double tap', async () => {
  const { saveParts, getTrackNames } = await previewContents(TREK);
  await Promise.all([saveParts([0]), saveParts([0])]);
  expect(getTrackNames()).toEqual(['Stage']);
});

test('returns to the preview after a failed save', async () => {
  const { services, saveDefault, getStages } = await previewContents(COURSE);
  services.keyValueStore.setWritesFailing(true);
  await saveDefault('Ridge');
  expect(getStages()).toMatchObject([{ status: 'preview', hasSaveFailed: true }]);
});

test('reports a duplicate that was saved after the preview appeared', async () => {
  const { saveDefault, getStages } = await previewContents(COURSE, COURSE);
  await Promise.all([saveDefault('First', 0), saveDefault('Second', 1)]);
  expect(getStages()).toMatchObject([{ status: 'saved' }, { status: 'duplicate' }]);
});

test('saves a duplicate that the preview showed', async () => {
  const { services, saveDefault, waitForStage, getTrackNames } = await previewContents(COURSE);
  await saveDefault('First');
  services.files.deliverIncomingFiles([{ name: null, content: COURSE }]);
  await waitForStage(({ status }) => status === 'preview');
  await saveDefault('Copy', 1);
  expect(getTrackNames()).toEqual(['First', 'Copy']);
});

test('previews a picked file that holds several tracks', async () => {
  const { importContents, getStages } = createImportHarness();
  await importContents(TREK);
  expect(getStages()).toMatchObject([
    { preview: { parts: [{ name: 'Stage' }, { name: 'Stage (2)' }] } },
  ]);
});

test('marks the parts that are already in the library', async () => {
  const { saveParts, importContents, getStages, library } = await previewContents(TREK);
  await saveParts([1]);
  await importContents(TREK);
  const duplicateTrackId = library.getState().tracks[0]!.id;
  expect(getStages()[1]).toMatchObject({
    preview: { parts: [{ duplicateTrackId: null }, { duplicateTrackId }] },
  });
});

test('gives a waypoint to each part near it, or else to the nearest', async () => {
  const { saveParts, loadWaypointNames } = await previewContents(TREK);
  await saveParts([0, 1]);
  expect(await loadWaypointNames()).toEqual([
    ['Start', 'Hut'],
    ['Hut', 'Station'],
  ]);
});

test('drops no waypoint when a part is left out', async () => {
  const { saveParts, loadWaypointNames } = await previewContents(TREK);
  await saveParts([1]);
  expect(await loadWaypointNames()).toEqual([['Start', 'Hut', 'Station']]);
});

test('stays at the preview when no part is ticked', async () => {
  const { saveParts, getStages } = await previewContents(TREK);
  await saveParts([]);
  expect(getStages()).toMatchObject([{ status: 'preview' }]);
});
