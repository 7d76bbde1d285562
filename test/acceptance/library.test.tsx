import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { downloadArea, renderApp, renderTrackDetail } from '@test/screens/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  runAction,
  selectTab,
  withinCard,
  withinDialog,
} from '@test/screens/screenDriver';
import { RIDGE } from '@test/screens/screenTracks';
import { createProfilePoints } from '@test/tracks/syntheticTracks';
import { createGpx, createTrackElement } from '@test/tracks/trackFiles';

/** 500 points, 10 m apart: north to `turnM` over a 300 m climb, then back south. */
function createHillGpx(turnM: number): string {
  const endM = 2 * turnM - 4990;
  const points = createProfilePoints([
    [0, 1000],
    [100, 1000],
    [turnM - 100, 1300],
    [turnM, 1300],
    [turnM - 100, 1300],
    [endM + 100, 1100],
    [endM, 1100],
  ]);
  expect(points).toHaveLength(500);
  const elements = points.map(
    ({ lat, lon, eleM }) => `<trkpt lat="${lat}" lon="${lon}"><ele>${eleM}</ele></trkpt>`,
  );
  return createGpx(createTrackElement('Hill', elements.join('')));
}

async function importFromDevice(content: string): Promise<void> {
  const app = await renderApp();
  app.files.queuePickedFiles([{ name: 'hill.gpx', content }]);
  await pressButton('Import');
  await pressButton('From device');
}

test('acceptance check 1: empty start shows Import and Try sample', async () => {
  const app = await renderApp();

  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try sample' })).toBeOnTheScreen();
  expect(app.listTrackNames()).toEqual([]);
});

test('acceptance check 2: import from device shows distance, gain, loss and Loop', async () => {
  // The track ends 90 m from its start.
  await importFromDevice(createHillGpx(2540));

  const card = withinCard('Hill');
  expect(card.getByText('5.0 km')).toBeOnTheScreen();
  // The 3 m threshold can leave the last metres of a slope uncounted.
  expect(card.getByLabelText(/^Gain (29[7-9]|300) m$/)).toBeOnTheScreen();
  expect(card.getByLabelText(/^Loss (19[4-9]|200) m$/)).toBeOnTheScreen();
  expect(card.getByText('Loop')).toBeOnTheScreen();
});

test('acceptance check 2: import from device shows no Loop for ends 110 m apart', async () => {
  await importFromDevice(createHillGpx(2550));

  expect(withinCard('Hill').queryByText('Loop')).toBeNull();
});

test('acceptance check 3: invalid URL import shows "Not a valid track" and adds nothing', async () => {
  const url = 'https://trails.example/ridge';
  const app = await renderApp({ tracks: [RIDGE] });
  app.network.setResponse(url, { body: '<!doctype html><html><body>Ridge</body></html>' });

  await pressButton('Add a track');
  await pressButton('From URL');
  await enterText('Web address', url);
  await pressButton('Import');

  expect(screen.getByText('Not a valid track')).toBeOnTheScreen();
  expect(app.listTrackNames()).toEqual(['Ridge']);
});

test('acceptance check 4: rename validation refuses a blank name and keeps a valid one', async () => {
  const app = await renderApp({ tracks: [RIDGE] });
  await pressButton('Options for Ridge');
  await pressButton('Rename');

  await enterText('Name', '   ');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await enterText('Name', 'Ridge Loop');
  await pressButton('Save');
  await app.restart();
  expect(screen.getByRole('button', { name: 'Ridge Loop' })).toBeOnTheScreen();
});

test('acceptance check 5: delete removes the card and the offline region', async () => {
  const app = await renderTrackDetail();
  await downloadArea(app);
  await pressButton('Back');
  expect(withinCard('Ridge').getByText('Offline')).toBeOnTheScreen();

  await pressButton('Options for Ridge');
  await pressButton('Delete');
  await pressButton('Delete', withinDialog());

  expect(screen.getByText('No tracks yet')).toBeOnTheScreen();
  await selectTab('Settings');
  expect(screen.getByText('No saved maps')).toBeOnTheScreen();
  expect(app.maps.getPacks()).toEqual([]);
});

test('acceptance check 9: incoming TCX file shows a preview, and Save adds the track', async () => {
  const app = await renderApp();
  const content = readFileSync('test/fixtures/tracks/course.tcx', 'utf8');

  await runAction(() => app.files.deliverIncomingFiles([{ name: 'course.tcx', content }]));
  await advanceTime();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test trail');
  expect(screen.getByLabelText('Distance, 440 m')).toBeOnTheScreen();
  expect(app.listTrackNames()).toEqual([]);

  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Test trail' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(withinCard('Test trail').getByText('440 m')).toBeOnTheScreen();
});
