import { screen, within } from '@testing-library/react-native';

import { METRES_PER_DEGREE } from '@core/geo/coordinates';
import { POSITION_SOURCE_ID } from '@core/map/positionOverlay';
import { renderApp, renderFollowedTrack, type TestApp } from '@test/screens/renderApp';
import {
  advanceTime,
  doublePressButton,
  dragChartTo,
  getMapProps,
  pressButton,
  pressElement,
  runAction,
  selectTab,
  withinCard,
  withinDialog,
} from '@test/screens/screenDriver';
import { createFlatTrack, RIDGE } from '@test/screens/screenTracks';
import { SYNTHETIC_ORIGIN } from '@test/tracks/syntheticTracks';

/** Moves through `[eastM, northM]` offsets 40 s apart, a pace that progress matching accepts. */
async function walkThrough(app: TestApp, offsets: [number, number][]): Promise<void> {
  for (const [eastM, northM] of offsets) {
    await advanceTime(35_000);
    await app.moveTo(eastM, northM);
  }
}

/** Returns how far north of the track's start the camera is, in metres. */
function getCameraNorthM(): number {
  return (getMapProps().camera.center.lat - SYNTHETIC_ORIGIN.lat) * METRES_PER_DEGREE;
}

describe('with no active track', () => {
  test('shows the position and a prompt', async () => {
    const app = await renderApp({ initialUrl: '/map' });

    await app.moveTo(0, 0);

    expect(screen.getByRole('img', { name: 'Your position' })).toBeOnTheScreen();
    expect(screen.getByText('Pick a track to follow')).toBeOnTheScreen();
  });

  test('offers to follow a track that starts nearby', async () => {
    const app = await renderApp({ tracks: [RIDGE], initialUrl: '/map' });
    await app.moveTo(0, -300);
    expect(screen.getByText('Ridge starts 300 m from you')).toBeOnTheScreen();

    await pressButton('Follow');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });
});

describe('while following', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await renderFollowedTrack();
  });

  test('shows the speed, what is left and the elevation bubble', async () => {
    await app.moveTo(0, 1500, { speedMps: 1.25 });

    expect(screen.getByLabelText('Speed, 4.5 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('To go, 1.5 km')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Climb left, (9[6-9]|10[0-3]) m$/)).toBeOnTheScreen();
    const bubble = screen.getByTestId('map-marker-elevation-bubble');
    expect(within(bubble).getByText('1,100 m')).toBeOnTheScreen();
  });

  test('shows the distance to the next waypoint', async () => {
    await app.moveTo(0, 200);

    expect(screen.getByText('300 m')).toBeOnTheScreen();
    expect(screen.getByText(/^\d min/)).toBeOnTheScreen();
  });

  test('dragging on the chart moves the bubble and the camera', async () => {
    await app.moveTo(0, 100);

    await dragChartTo(0.5);

    expect(screen.getByTestId('map-marker-elevation-bubble')).toHaveTextContent('1,100 m');
    expect(getCameraNorthM()).toBeCloseTo(1500, 0);
  });

  test('the chart collapses', async () => {
    await pressButton('Hide the elevation profile');

    expect(screen.queryByRole('slider', { name: 'Elevation profile' })).toBeNull();
  });

  test('recentres 10 s after the last touch', async () => {
    await app.moveTo(0, 100);
    const initialNorthM = getCameraNorthM();
    await runAction(() => getMapProps().onUserGesture());
    await app.moveTo(0, 110);
    await runAction(() => getMapProps().onUserGesture());

    await advanceTime(9500);
    expect(getCameraNorthM()).toBe(initialNorthM);

    await advanceTime(500);
    expect(getCameraNorthM()).toBeCloseTo(initialNorthM + 10, 0);
  });

  test('the recentre button returns at once', async () => {
    await app.moveTo(0, 100);
    const initialNorthM = getCameraNorthM();
    await runAction(() => getMapProps().onUserGesture());
    await app.moveTo(0, 110);

    await pressButton('Recentre');

    expect(getCameraNorthM()).toBeCloseTo(initialNorthM + 10, 0);
  });

  test('course-up turns the map to the heading, and north-up turns it back', async () => {
    await app.moveTo(0, 100, { speedMps: 0 });
    await runAction(() => app.location.emitHeading(90));

    await pressButton('Turn the map to my direction');
    expect(getMapProps().camera.bearingDeg).toBe(90);

    await pressButton('Turn the map north up');
    expect(getMapProps().camera.bearingDeg).toBe(0);
  });

  test('a tap on the position shows its coordinates', async () => {
    await app.moveTo(0, 0);

    await pressElement(screen.getByRole('img', { name: 'Your position' }));

    expect(withinDialog().getByText('45.80000° N 6.80000° E')).toBeOnTheScreen();
  });

  test('far from the start it shows the way and raises no alert', async () => {
    await app.moveTo(0, -2010);
    await app.moveTo(0, -2000);

    expect(screen.getByText('Track is 2.0 km to the north')).toBeOnTheScreen();
    expect(app.alerts.vibrationCount).toBe(0);
  });

  test('off track it gives the direction and draws the line back', async () => {
    await app.moveTo(80, 100);
    await app.moveTo(80, 100);

    expect(screen.getByRole('alert', { name: 'Track is to the west' })).toBeOnTheScreen();
    expect(getMapProps().sources[POSITION_SOURCE_ID]?.features).toContainEqual(
      expect.objectContaining({ properties: { kind: 'return' } }),
    );
  });

  test('Mute stops the repeats and keeps the banner', async () => {
    await app.moveTo(80, 100);
    await app.moveTo(80, 100);

    await pressButton('Mute');
    await walkThrough(app, [[80, 100]]);

    expect(app.alerts.vibrationCount).toBe(1);
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  test('walking backwards offers Reverse, which a double tap applies once', async () => {
    await walkThrough(
      app,
      [1000, 940, 880, 820, 760, 700].map((northM) => [0, northM]),
    );

    await doublePressButton('Reverse direction');

    expect(screen.getByLabelText('To go, 700 m')).toBeOnTheScreen();
  });

  test('Stop keeps the alerts running until it is confirmed', async () => {
    await pressButton('Stop');

    expect(app.location.backgroundTask).not.toBeNull();
  });

  test('a confirmed Stop ends the follow and its background task', async () => {
    await pressButton('Stop');
    await pressButton('Stop', withinDialog());

    expect(screen.getByText('Pick a track to follow')).toBeOnTheScreen();
    expect(app.location.backgroundTask).toBeNull();
  });

  test('a restart reopens the map with the progress', async () => {
    await app.moveTo(0, 1000);

    await app.restart();

    expect(screen.getByLabelText('To go, 2.0 km')).toBeOnTheScreen();
  });

  test('after a restart it does not say "On track" before a new fix', async () => {
    await app.moveTo(0, 1000);

    await app.restart();

    expect(screen.getByText('Locating')).toBeOnTheScreen();
  });

  test('the library marks the followed track', async () => {
    await selectTab('Library');

    expect(withinCard('Ridge').getByText('Following')).toBeOnTheScreen();
  });

  test('deleting the followed track warns first, then ends the follow', async () => {
    await selectTab('Library');
    await pressButton('Options for Ridge');
    await pressButton('Delete');
    expect(withinDialog().getByText(/Deleting it ends your alerts/)).toBeOnTheScreen();

    await doublePressButton('Delete', withinDialog());

    await selectTab('Map');
    expect(screen.getByText('Pick a track to follow')).toBeOnTheScreen();
    expect(app.location.backgroundTask).toBeNull();
  });
});

test('arrival offers Follow back, which starts the return', async () => {
  const app = await renderFollowedTrack({ tracks: [createFlatTrack('Canal', 240)] });

  await walkThrough(
    app,
    [0, 60, 120, 180, 240].map((eastM) => [eastM, 0]),
  );
  expect(screen.getByText('You have arrived')).toBeOnTheScreen();

  await pressButton('Follow back');
  expect(screen.getByLabelText('To go, 240 m')).toBeOnTheScreen();
});
