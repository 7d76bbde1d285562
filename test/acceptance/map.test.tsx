import { screen } from '@testing-library/react-native';

import { TRACK_SOURCE_ID } from '@core/map/trackLayers';
import { createFix } from '@test/stores/followHarness';
import { downloadArea, renderFollowedTrack, renderTrackDetail } from '@test/screens/renderApp';
import { getMapProps, pressButton } from '@test/screens/screenDriver';
import { createPoint } from '@test/tracks/syntheticTracks';

test('acceptance check 6: off-track alert vibrates, beeps, shows the banner and clears', async () => {
  const app = await renderFollowedTrack({ settings: { thresholdM: 50 } });

  await app.moveTo(80, 100, { accuracyM: 5 });
  expect(screen.queryByRole('alert')).toBeNull();
  expect(app.alerts).toMatchObject({ vibrationCount: 0, beepCount: 0 });

  await app.moveTo(80, 100, { accuracyM: 5 });
  expect(screen.getByRole('alert', { name: 'Off track · 80 m' })).toBeOnTheScreen();
  expect(app.alerts).toMatchObject({ vibrationCount: 1, beepCount: 1 });

  await app.moveTo(20, 100, { accuracyM: 5 });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('acceptance check 7: background alert notifies with vibration once the app is closed', async () => {
  const app = await renderFollowedTrack();
  await app.moveTo(0, 100);
  await app.setAppActive(false);

  for (const northM of [100, 105]) {
    app.restartHeadless();
    await jest.advanceTimersByTimeAsync(5000);
    await app.location.emitFix(createFix(80, northM));
  }

  expect(app.alerts.notificationHistory).toEqual([
    expect.objectContaining({
      title: 'Off track · 80\u00A0m',
      body: 'Track is to the west',
      vibrate: true,
    }),
  ]);
});

test('acceptance check 8: offline map shows the saved area and a moving position', async () => {
  const app = await renderTrackDetail();
  await downloadArea(app);
  await app.setOnline(false);
  await pressButton('Follow on map');

  for (const northM of [100, 130]) {
    await app.moveTo(0, northM);
    const marker = getMapProps().markers.find(({ id }) => id === 'position');
    expect(marker?.position.lat).toBe(createPoint(0, northM).lat);
  }

  expect(getMapProps().styleId).toBe(app.maps.packRequests[0]!.styleId);
  expect(screen.getByText('Offline · saved map')).toBeOnTheScreen();
});

test('acceptance check 12: location denied offers Open settings and still draws the track', async () => {
  const app = await renderFollowedTrack({
    configureServices: ({ location }) => location.setAccess({ foregroundLocation: 'denied' }),
  });

  expect(screen.getByText('Location not allowed')).toBeOnTheScreen();
  expect(getMapProps().sources[TRACK_SOURCE_ID]?.features.length).toBeGreaterThan(0);

  await pressButton('Open settings');
  expect(app.system.openedSettingsCount).toBe(1);
});
