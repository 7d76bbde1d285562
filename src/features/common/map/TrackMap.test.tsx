import { screen } from '@testing-library/react-native';

import { createFeature } from '@core/map/geoJson';
import { TRACK_SOURCE_ID } from '@core/map/trackLayers';
import { createFakeMapService } from '@dev/fakes/fakeMapService';
import { FakeMapView } from '@dev/fakes/FakeMapView';
import type { MapViewProps } from '@services/mapView';
import { createFakePoiService } from '@test/fakePoiService';
import { downloadArea, renderFollowedTrack, renderTrackDetail } from '@test/screens/renderApp';
import {
  advanceTime,
  closeDialog,
  getLayerPaint,
  getMapProps,
  pressButton,
  pressElement,
  runAction,
  selectRadio,
} from '@test/screens/screenDriver';
import { createPoint } from '@test/tracks/syntheticTracks';

function StalledMapView(props: MapViewProps) {
  return <FakeMapView {...props} onStyleLoad={() => undefined} />;
}

describe('styles', () => {
  test('the switcher changes the style', async () => {
    await renderFollowedTrack();

    await pressButton('Map style');
    await selectRadio('Satellite');
    await closeDialog();

    expect(getMapProps().styleId).toBe('satellite');
  });

  test('the saved style replaces the chosen one only while offline', async () => {
    const app = await renderTrackDetail();
    await downloadArea(app);
    await pressButton('Full-screen map');
    await pressButton('Map style');
    await selectRadio('Satellite');
    await closeDialog();

    await app.setOnline(false);
    expect(getMapProps().styleId).toBe('outdoors');

    await app.setOnline(true);
    expect(getMapProps().styleId).toBe('satellite');
  });

  test('offline with no saved area, a style that never loads gives way to a plain map', async () => {
    const app = await renderTrackDetail({ services: { MapView: StalledMapView } });

    await app.setOnline(false);
    await advanceTime(3000);

    expect(getMapProps().styleId).toBeNull();
    expect(screen.getByText('Offline · no map saved here')).toBeOnTheScreen();
  });

  test('a style that fails to load can be retried', async () => {
    await renderTrackDetail({ services: { MapView: StalledMapView } });
    await runAction(() => getMapProps().onStyleError());
    expect(getMapProps().styleId).toBeNull();

    await pressButton(/^Map didn’t load/);

    expect(getMapProps().styleId).toBe('outdoors');
  });

  test('an error after the style has loaded keeps the style', async () => {
    await renderTrackDetail();

    await runAction(() => getMapProps().onStyleError());

    expect(getMapProps().styleId).toBe('outdoors');
  });

  test('with no token the track draws on a plain background, with a notice', async () => {
    await renderTrackDetail({
      services: { maps: createFakeMapService({ hasAccessToken: false }) },
    });

    expect(getMapProps().styleId).toBeNull();
    expect(getMapProps().sources[TRACK_SOURCE_ID]?.features.length).toBeGreaterThan(0);
    expect(screen.getByText('No map in this version')).toBeOnTheScreen();
  });

  test.each([
    ['dark', 'outdoors', true],
    ['dark', 'dark', false],
    ['light', 'outdoors', false],
  ] as const)(
    'in the %s theme, the %s style has isDimmed=%s',
    async (theme, mapStyleId, isDimmed) => {
      await renderTrackDetail({ settings: { theme, mapStyleId } });

      const paint = getLayerPaint('senda-dim');
      expect(paint).toHaveProperty('background-opacity');
      expect(Object.values(paint!).includes(0)).toBe(!isDimmed);
    },
  );

  test('the attribution opens the credit links', async () => {
    const app = await renderTrackDetail();

    await pressButton('Map credits');
    await pressElement(screen.getByRole('link', { name: '© OpenStreetMap contributors' }));

    expect(app.system.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
  });
});

describe('points of interest', () => {
  test('come from the track, the tiles and the bundled records, inside the view', async () => {
    const pointsOfInterest = createFakePoiService([
      { ...createPoint(200, 500), id: 'near', name: 'Near peak', category: 'peak' },
      { ...createPoint(9000, 500), id: 'far', name: 'Far peak', category: 'peak' },
    ]);
    const app = await renderFollowedTrack({ services: { pointsOfInterest } });
    await app.moveTo(0, 300);
    const { lat, lon } = createPoint(-200, 500);
    const tileFeature = createFeature(
      { type: 'Point', coordinates: [lon, lat] },
      { maki: 'campsite' },
    );

    await runAction(() => getMapProps().onVisibleFeaturesChange([tileFeature]));

    for (const name of ['Old spring', 'Campsite', 'Near peak']) {
      expect(screen.getByRole('img', { name })).toBeOnTheScreen();
    }
    expect(screen.queryByRole('img', { name: 'Far peak' })).toBeNull();
  });

  test('a tap shows the kind and distance until the map is tapped', async () => {
    const app = await renderFollowedTrack();
    await app.moveTo(0, 300);

    await pressElement(screen.getByRole('img', { name: 'Old spring' }));
    expect(screen.getByText('Water · 200 m from you')).toBeOnTheScreen();

    await runAction(() => getMapProps().onPress());
    expect(screen.queryByText(/from you$/)).toBeNull();
  });
});
