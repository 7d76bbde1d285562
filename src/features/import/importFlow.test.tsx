import { screen } from '@testing-library/react-native';

import type { FakeFile } from '@dev/fakes/fakeFileService';
import { renderApp, type TestApp } from '@test/screens/renderApp';
import {
  advanceTime,
  doublePressButton,
  enterText,
  pressButton,
  pressElement,
  runAction,
  selectRadio,
  withinCard,
} from '@test/screens/screenDriver';
import {
  createGpx,
  createPointElements,
  createSingleTrackGpx,
  createTrackElement,
} from '@test/tracks/trackFiles';

const TRACK_URL = 'https://trails.example/col.gpx';
const COL_FILE = { name: 'col.gpx', content: createSingleTrackGpx('Col') };
const TREK_FILE = {
  name: 'trek.gpx',
  content: createGpx(
    createTrackElement('Day 1', createPointElements(3, 45)) +
      createTrackElement('Day 2', createPointElements(3, 45.002)) +
      createTrackElement('Day 3', createPointElements(3, 45.004)),
  ),
};

async function pickFiles(app: TestApp, files: FakeFile[] | Error): Promise<void> {
  app.files.queuePickedFiles(files);
  await pressButton('Add a track');
  await pressButton('From device');
  await advanceTime();
}

async function receiveFile(app: TestApp, file: FakeFile): Promise<void> {
  await runAction(() => app.files.deliverIncomingFiles([file]));
  await advanceTime();
}

async function submitUrl(url = TRACK_URL): Promise<void> {
  await enterText('Web address', url);
  await pressButton('Import');
}

describe('from the device', () => {
  test('a double tap on Try sample adds the sample once', async () => {
    const app = await renderApp();

    await doublePressButton('Try sample');

    const { tracks } = app.getStores().library.getState();
    expect(tracks).toMatchObject([{ sourceType: 'sample' }]);
    expect(withinCard(tracks[0]!.name).getByText('Loop')).toBeOnTheScreen();
  });

  test('several files each get their own result', async () => {
    const app = await renderApp();

    await pickFiles(app, [COL_FILE, { name: 'empty.gpx', content: '' }, TREK_FILE]);

    expect(screen.getByText('Added to your library')).toBeOnTheScreen();
    expect(screen.getByText(/^Not a valid track\. This file is empty/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'trek.gpx' })).toHaveTextContent(/Tap to review/);
    expect(app.listTrackNames()).toEqual(['Col']);
  });

  test('a file with several tracks saves only the ticked ones', async () => {
    const app = await renderApp();
    await pickFiles(app, [TREK_FILE]);

    await selectRadio('Separately');
    await pressElement(screen.getByRole('checkbox', { name: 'Day 2', checked: true }));
    await pressButton('Save 2 tracks');

    expect(app.listTrackNames()).toEqual(['Day 1', 'Day 3']);
    expect(app.getPathname()).toBe('/');
  });

  test('a duplicate opens the existing track and adds nothing', async () => {
    const app = await renderApp();
    await pickFiles(app, [COL_FILE]);
    await pickFiles(app, [COL_FILE]);

    await pressButton('Open existing track');

    expect(screen.getByRole('heading', { name: 'Col' })).toBeOnTheScreen();
    expect(app.listTrackNames()).toEqual(['Col']);
  });

  test('a duplicate can be saved as a copy', async () => {
    const app = await renderApp();
    await pickFiles(app, [COL_FILE]);
    await pickFiles(app, [COL_FILE]);

    await pressButton('Save a copy');

    expect(app.listTrackNames()).toHaveLength(2);
  });

  test('a failed save is shown and can be retried', async () => {
    const app = await renderApp();
    app.keyValueStore.setWritesFailing(true);
    await pickFiles(app, [COL_FILE]);
    expect(screen.getByText('Couldn’t save the track')).toBeOnTheScreen();

    app.keyValueStore.setWritesFailing(false);
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Col' })).toBeOnTheScreen();
  });

  test('a failed picker shows a toast', async () => {
    await pickFiles(await renderApp(), new Error('Simulated picker failure.'));

    expect(screen.getByText(/^Couldn’t open your files/)).toBeOnTheScreen();
  });
});

describe('from another app', () => {
  test('a cold start opens the preview', async () => {
    await renderApp({ configureServices: ({ files }) => files.deliverIncomingFiles([COL_FILE]) });
    await advanceTime();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Col');
  });

  test('a double tap on Save adds one track under the edited name', async () => {
    const app = await renderApp();
    await receiveFile(app, COL_FILE);

    await enterText('Name', ' Col du Lac ');
    await doublePressButton('Save');

    expect(app.listTrackNames()).toEqual(['Col du Lac']);
  });

  test('a failed save keeps the edited name', async () => {
    const app = await renderApp();
    await receiveFile(app, COL_FILE);
    app.keyValueStore.setWritesFailing(true);

    await enterText('Name', 'Col du Lac');
    await pressButton('Save');

    expect(screen.getByText('Couldn’t save the track')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Col du Lac');
  });

  test('closing the preview saves nothing', async () => {
    const app = await renderApp();
    await receiveFile(app, COL_FILE);

    await pressButton('Close');

    expect(screen.getByText('No tracks yet')).toBeOnTheScreen();
    expect(app.getStores().imports.getState().items).toEqual([]);
  });
});

describe('from a URL', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await renderApp({ initialUrl: '/import-url' });
  });

  test('success opens Track Detail', async () => {
    app.network.setResponse(TRACK_URL, { body: COL_FILE.content });

    await submitUrl();

    expect(screen.getByRole('heading', { name: 'Col' })).toBeOnTheScreen();
  });

  test('an address that is not http or https is refused without a request', async () => {
    await submitUrl('ftp://trails.example/col.gpx');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a full address/);
    expect(app.network.requestedUrls).toEqual([]);
  });

  test('a non-2xx status is named, and the address is kept', async () => {
    app.network.setResponse(TRACK_URL, { status: 404, body: COL_FILE.content });

    await submitUrl();

    expect(screen.getByText(/error 404/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Web address')).toHaveDisplayValue(TRACK_URL);
  });

  test('an unreachable site has its own message', async () => {
    await submitUrl();

    expect(screen.getByText('Couldn’t reach the site')).toBeOnTheScreen();
  });

  test('with no connection it says Offline', async () => {
    await app.setOnline(false);

    await submitUrl();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('a stalled request times out after 20 s', async () => {
    app.network.setResponse(TRACK_URL, 'stalled');
    await submitUrl();

    await advanceTime(19_000);
    expect(screen.getByRole('progressbar', { name: 'Downloading…' })).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.getByText('The download took too long')).toBeOnTheScreen();
  });

  test('Cancel ends the download with no error', async () => {
    app.network.setResponse(TRACK_URL, 'stalled');
    await submitUrl();

    await pressButton('Cancel');
    await advanceTime(20_000);

    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
    expect(screen.queryByText('The download took too long')).toBeNull();
  });
});
