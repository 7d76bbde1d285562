import { screen } from '@testing-library/react-native';

import { renderApp, renderTrackDetail } from '@test/screens/renderApp';
import {
  doublePressButton,
  dragChartTo,
  getMapProps,
  pressButton,
  selectRadio,
  withinDialog,
} from '@test/screens/screenDriver';
import { createFlatTrack, RIDGE } from '@test/screens/screenTracks';
import { createPoint } from '@test/tracks/syntheticTracks';

test('shows the statistics', async () => {
  await renderTrackDetail();

  expect(screen.getByLabelText('Distance, 3.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Gain, (19[7-9]|200) m$/)).toBeOnTheScreen();
  expect(screen.getByText('Lowest 1,000 m')).toBeOnTheScreen();
  expect(screen.getByText('Highest 1,200 m')).toBeOnTheScreen();
  expect(screen.getByText('Steepest 20%')).toBeOnTheScreen();
});

test('shows a dash for the gain, loss and chart of a track with no elevation', async () => {
  await renderTrackDetail({ tracks: [createFlatTrack('Canal', 4000)] });

  expect(screen.getByLabelText('Gain, —')).toBeOnTheScreen();
  expect(screen.getByLabelText('Loss, —')).toBeOnTheScreen();
  expect(screen.getByText('This track has no elevation data.')).toBeOnTheScreen();
});

test('reports a gap apart from the distance', async () => {
  const points = [
    [createPoint(0, 0), createPoint(0, 1000)],
    [createPoint(0, 3000), createPoint(0, 4000)],
  ];

  await renderTrackDetail({ tracks: [{ name: 'Ferry', points }] });

  expect(screen.getByLabelText('Distance, 2.0 km')).toBeOnTheScreen();
  expect(screen.getByText(/^1 gap of 2\.0 km/)).toBeOnTheScreen();
});

test('shows the date and duration of a recording', async () => {
  const points = [
    { ...createPoint(0, 0), timeMs: Date.UTC(2025, 7, 9, 10) },
    { ...createPoint(0, 5000), timeMs: Date.UTC(2025, 7, 9, 11, 30) },
  ];

  await renderTrackDetail({ tracks: [{ name: 'Walk', points }] });

  expect(screen.getByText('Recorded 9 Aug 2025 · 1 h 30')).toBeOnTheScreen();
});

test('Reverse swaps gain and loss and moves the start marker', async () => {
  await renderTrackDetail();

  await pressButton('Reverse direction');

  expect(screen.getByLabelText(/^Loss, (19[7-9]|200) m$/)).toBeOnTheScreen();
  const start = getMapProps().markers.find(({ id }) => id === 'start');
  expect(start?.position.lat).toBeCloseTo(createPoint(0, 3000).lat, 5);
});

test('Along the way lists waypoints and climbs in order', async () => {
  const waypoints = [{ ...createPoint(0, 2500), name: 'Top hut' }, ...RIDGE.waypoints!];
  const app = await renderApp({ tracks: [{ ...RIDGE, waypoints }] });

  await app.navigateTo(`/track/${app.trackIds[0]}/itinerary`);

  const titles = screen.getAllByText(/^(Old spring|Climb 1 of 1|Top hut)$/);
  expect(titles.map(({ props }) => props.children)).toEqual([
    'Old spring',
    'Climb 1 of 1',
    'Top hut',
  ]);
  expect(screen.getByText('km 2.5')).toBeOnTheScreen();
});

test('hundreds of waypoints open as a list that mounts only the visible rows', async () => {
  const waypoints = Array.from({ length: 299 }, (_, index) => ({
    ...createPoint(0, index * 10),
    name: `Cairn ${index}`,
  }));
  await renderTrackDetail({ tracks: [{ ...RIDGE, waypoints }] });

  await pressButton('Show all 300');

  expect(screen.getAllByText(/^Cairn/).length).toBeLessThan(30);
});

test('dragging on the chart shows its figures and moves the marker on the map', async () => {
  await renderTrackDetail();

  await dragChartTo(0.5);

  expect(screen.getByText('1.5 km · 1,100 m · 20%')).toBeOnTheScreen();
  const cursor = getMapProps().markers.find(({ id }) => id === 'cursor');
  expect(cursor?.position.lat).toBeCloseTo(createPoint(0, 1500).lat, 5);
});

test('the cycling profile hides the terrain', async () => {
  await renderTrackDetail();
  expect(getMapProps().isTerrainVisible).toBe(true);

  await selectRadio('Cycling');

  expect(getMapProps().isTerrainVisible).toBe(false);
});

test('the full-screen map starts no follow and no GPS', async () => {
  const app = await renderTrackDetail();

  await pressButton('Full-screen map');

  expect(getMapProps().isInteractive).toBe(true);
  expect(app.getStores().follow.getState().status).toBe('idle');
  expect(app.location.getFixWatchCount()).toBe(0);
});

test('a double tap on Export GPX opens the share sheet once, with the track', async () => {
  const app = await renderTrackDetail();

  await doublePressButton('Export GPX');

  expect(app.files.sharedFiles).toMatchObject([
    { name: 'Ridge.gpx', content: expect.stringContaining('<name>Old spring</name>') },
  ]);
});

test('deleting the track returns to the library', async () => {
  await renderTrackDetail();

  await pressButton('Delete');
  await pressButton('Delete', withinDialog());

  expect(screen.getByText('No tracks yet')).toBeOnTheScreen();
});

test('a link to an unknown track says so', async () => {
  await renderApp({ initialUrl: '/track/unknown' });

  expect(screen.getByText('Track not found')).toBeOnTheScreen();
});

test('a track whose points cannot be read can be retried', async () => {
  const app = await renderApp({ tracks: [RIDGE] });
  app.keyValueStore.setReadsFailing(true);
  await pressButton('Ridge');
  expect(screen.getByText('Couldn’t open this track')).toBeOnTheScreen();

  app.keyValueStore.setReadsFailing(false);
  await pressButton('Try again');

  expect(screen.getByLabelText('Distance, 3.0 km')).toBeOnTheScreen();
});
