import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { FakeMapView } from '@dev/fakes/FakeMapView';
import type { MapViewProps } from '@services/mapView';
import { renderApp, renderFollowedTrack, renderTrackDetail } from '@test/screens/renderApp';
import { doublePressButton, listDialogs, pressButton, runAction } from '@test/screens/screenDriver';
import { RIDGE } from '@test/screens/screenTracks';

test('a render error shows the recovery screen, and Try again restores the app', async () => {
  // React reports the error that the boundary catches.
  jest.mocked(console.error).mockImplementation(() => undefined);
  let isFailing = true;
  function FailingMapView(props: MapViewProps) {
    if (isFailing) throw new Error('Simulated render error.');
    return <FakeMapView {...props} />;
  }
  await renderTrackDetail({ services: { MapView: FailingMapView } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isFailing = false;
  await pressButton('Try again');

  expect(screen.getByText('Ridge')).toBeOnTheScreen();
});

test('a tap on a notification opens the Map over any screen', async () => {
  const app = await renderFollowedTrack();
  await app.navigateTo('/faq');

  await runAction(() => app.alerts.tapNotification('offTrack'));

  expect(app.getPathname()).toBe('/map');
});

test('a double tap on a card opens one Track Detail', async () => {
  const app = await renderApp({ tracks: [RIDGE] });

  await doublePressButton('Ridge');
  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

test('an unknown link opens the library', async () => {
  await renderApp({ initialUrl: '/no/such/screen' });

  expect(screen.getByText('No tracks yet')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes the top sheet before it leaves the screen', async () => {
    const pressBack = () => runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
    const app = await renderTrackDetail();
    await pressButton('Options for Ridge');
    expect(listDialogs()).toHaveLength(1);

    await pressBack();
    expect(listDialogs()).toHaveLength(0);
    expect(app.getPathname()).toBe(`/track/${app.trackIds[0]}`);

    await pressBack();
    expect(app.getPathname()).toBe('/');
  });
}
