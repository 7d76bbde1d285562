import { screen } from '@testing-library/react-native';

import { createFakeMapService } from '@dev/fakes/fakeMapService';
import { downloadArea, renderTrackDetail } from '@test/screens/renderApp';
import {
  doublePressButton,
  pressButton,
  runAction,
  selectRadio,
  selectTab,
  withinCard,
  withinDialog,
} from '@test/screens/screenDriver';
import { createFlatTrack, RIDGE, type TrackSeed } from '@test/screens/screenTracks';
import { createPoint } from '@test/tracks/syntheticTracks';

function createDiagonalTrack(sideM: number): TrackSeed {
  return { name: 'Traverse', points: [createPoint(0, 0), createPoint(sideM, sideM)] };
}

async function startDownload(): Promise<void> {
  await pressButton('Download offline area');
  await pressButton('Download');
}

describe('the download sheet', () => {
  test('downloads the chosen style once on a double tap, and returns to Track Detail', async () => {
    const app = await renderTrackDetail();
    await pressButton('Download offline area');

    await selectRadio('Streets');
    await doublePressButton('Download');

    expect(app.maps.packRequests).toMatchObject([{ styleId: 'streets', area: { maxZoom: 16 } }]);
    expect(app.getPathname()).toBe(`/track/${app.trackIds[0]}`);
  });

  test('offers a corridor when the box exceeds 500 MB', async () => {
    const app = await renderTrackDetail({ tracks: [createDiagonalTrack(150_000)] });
    await pressButton('Download offline area');
    expect(screen.getByText('The whole area is too large')).toBeOnTheScreen();

    await pressButton('Download corridor');

    expect(app.getStores().offline.getState().regions).toMatchObject([{ shape: 'corridor' }]);
  });

  test('refuses when even the corridor exceeds 500 MB', async () => {
    await renderTrackDetail({ tracks: [createDiagonalTrack(2_500_000)] });

    await pressButton('Download offline area');

    expect(screen.getByText(/^The limit is 500 MB/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Download/ })).toBeDisabled();
  });

  test('offers the cycling profile when only its corridor fits', async () => {
    await renderTrackDetail({ tracks: [createDiagonalTrack(600_000)] });
    await pressButton('Download offline area');

    await pressButton('Switch to cycling');

    expect(screen.getByRole('button', { name: 'Download corridor' })).toBeEnabled();
  });

  test('refuses when the phone lacks the space', async () => {
    const app = await renderTrackDetail();
    app.files.setFreeByteCount(3_000_000);

    await pressButton('Download offline area');

    expect(screen.getByText(/^Your phone has 3 MB free/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Download/ })).toBeDisabled();
  });

  test('refuses with no token', async () => {
    await renderTrackDetail({
      services: { maps: createFakeMapService({ hasAccessToken: false }) },
    });

    await pressButton('Download offline area');

    expect(screen.getByText(/there is nothing to download/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });
});

describe('a region in Track Detail and on its card', () => {
  test('shows its progress, and no Offline badge yet', async () => {
    const app = await renderTrackDetail();
    await startDownload();

    await runAction(() => app.maps.advanceDownload(0.5));

    expect(screen.getByText(/downloading, 5\d%/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(withinCard('Ridge').getByText(/^Map 5\d%$/)).toBeOnTheScreen();
    expect(withinCard('Ridge').queryByText('Offline')).toBeNull();
  });

  test('waits behind another download', async () => {
    await renderTrackDetail({ tracks: [RIDGE, createFlatTrack('Canal', 1000)] });
    await startDownload();
    await pressButton('Back');
    await pressButton('Canal');

    await startDownload();

    expect(screen.getByText(/waiting to start/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(withinCard('Canal').getByText('Map waiting')).toBeOnTheScreen();
  });

  test('pauses without a network and resumes with it', async () => {
    const app = await renderTrackDetail();
    await startDownload();
    await runAction(() => app.maps.advanceDownload(0.5));

    await app.setOnline(false);
    expect(screen.getByText(/paused at 5\d%/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(withinCard('Ridge').getByText(/^Paused 5\d%$/)).toBeOnTheScreen();

    await app.setOnline(true);
    await runAction(() => app.maps.advanceDownload(1));
    expect(withinCard('Ridge').getByText('Offline')).toBeOnTheScreen();
  });

  test('fails with its reason and can be retried', async () => {
    const app = await renderTrackDetail();
    await startDownload();

    await runAction(() => app.maps.failDownload('unauthorized'));
    expect(screen.getByText(/^The map service refused access/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(withinCard('Ridge').getByText('Map not saved')).toBeOnTheScreen();

    await pressButton('Ridge');
    await pressButton('Try again');
    await runAction(() => app.maps.advanceDownload(1));
    expect(screen.getByText('Available offline')).toBeOnTheScreen();
  });

  test('is not called Offline when its packs cannot be checked', async () => {
    const app = await renderTrackDetail();
    await startDownload();
    await runAction(() => app.maps.advanceDownload(1));
    app.maps.setOperationFailing('listPacks', true);

    await app.restart();

    expect(withinCard('Ridge').queryByText('Offline')).toBeNull();
    expect(withinCard('Ridge').getByText('Map not checked')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const app = await renderTrackDetail();
    await startDownload();

    await pressButton('Cancel download');

    expect(screen.getByRole('button', { name: 'Download offline area' })).toBeOnTheScreen();
    expect(app.maps.getPacks()).toEqual([]);
  });

  test('asks before it discards downloaded tiles', async () => {
    const app = await renderTrackDetail();
    await startDownload();
    await runAction(() => app.maps.advanceDownload(0.5));

    await pressButton('Cancel download');

    expect(screen.getByText('Delete this download?')).toBeOnTheScreen();
    expect(app.maps.getPacks()).toHaveLength(1);
  });

  test('offers an update once the profile differs from the saved one', async () => {
    await downloadArea(await renderTrackDetail());
    expect(screen.queryByText('Update offline area')).toBeNull();

    await selectRadio('Cycling');

    expect(screen.getByRole('button', { name: 'Update offline area' })).toBeOnTheScreen();
  });
});

test('deleting a track in mid-download stops the download and removes its packs', async () => {
  const app = await renderTrackDetail();
  await startDownload();
  await runAction(() => app.maps.advanceDownload(0.5));

  await pressButton('Delete');
  await pressButton('Delete', withinDialog());

  expect(app.maps.getRunningRequest()).toBeNull();
  expect(app.maps.getPacks()).toEqual([]);
});

test('Settings lists an area with its size and date, and deletes it but not its track', async () => {
  const app = await renderTrackDetail();
  await downloadArea(app);
  await pressButton('Back');
  await selectTab('Settings');
  expect(screen.getByText(/^Outdoors · \d+ MB · saved 1 Jun$/)).toBeOnTheScreen();

  await pressButton('Delete the offline map of Ridge');
  await pressButton('Delete', withinDialog());

  expect(app.maps.getPacks()).toEqual([]);
  await selectTab('Library');
  expect(withinCard('Ridge').queryByText('Offline')).toBeNull();
});
