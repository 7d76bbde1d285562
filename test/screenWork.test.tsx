import { screen } from '@testing-library/react-native';

import { TRACK_SOURCE_ID } from '@core/map/trackLayers';
import { ChartAxes } from '@features/common/chart/ChartAxes';

import {
  downloadArea,
  renderApp,
  renderFollowedTrack,
  renderTrackDetail,
} from '@test/screens/renderApp';
import { dragChartTo, enterText, getMapProps, pressButton } from '@test/screens/screenDriver';
import { createSingleTrackGpx } from '@test/tracks/trackFiles';

/** Returns the objects whose identity decides whether the line is resent or the chart redrawn. */
function getDrawnObjects() {
  return {
    trackSource: getMapProps().sources[TRACK_SOURCE_ID],
    chartModel: screen.UNSAFE_getByType(ChartAxes.type).props.model,
  };
}

function expectSameDrawnObjects(previous: ReturnType<typeof getDrawnObjects>): void {
  const { trackSource, chartModel } = getDrawnObjects();
  expect(trackSource?.features.length).toBeGreaterThan(0);
  expect(trackSource).toBe(previous.trackSource);
  expect(chartModel.linePath).toMatch(/^M/);
  expect(chartModel).toBe(previous.chartModel);
}

test("a fix rebuilds neither the track's GeoJSON nor the chart's path", async () => {
  const app = await renderFollowedTrack();
  await app.moveTo(0, 100);
  const drawnObjects = getDrawnObjects();

  await app.moveTo(0, 110);
  await app.moveTo(0, 120);

  expect(screen.getByText('380 m')).toBeOnTheScreen();
  expectSameDrawnObjects(drawnObjects);
});

test.each([
  ['Track Detail', renderTrackDetail],
  ['the Map', renderFollowedTrack],
])('a chart drag in %s rebuilds neither the GeoJSON nor the path', async (_name, renderScreen) => {
  await renderScreen();
  const drawnObjects = getDrawnObjects();

  await dragChartTo(0.5);

  expect(screen.getByTestId('map-marker-cursor')).toBeOnTheScreen();
  expectSameDrawnObjects(drawnObjects);
});

test('nothing renders in the background, even during an alert', async () => {
  const app = await renderFollowedTrack();
  await app.moveTo(0, 100);
  await app.setAppActive(false);
  const commitCount = app.getCommitCount();

  for (const eastM of [0, 0, 40, 80, 80, 80]) await app.moveTo(eastM, 110);

  expect(app.alerts.notificationHistory).toHaveLength(1);
  expect(app.getCommitCount()).toBe(commitCount);
  await app.setAppActive(true);
  expect(app.getCommitCount()).toBeGreaterThan(commitCount);
});

test('a trip from import to follow requests only the typed address and Mapbox', async () => {
  const url = 'https://trails.example/col.gpx';
  const globalFetch = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected call of the global fetch.'));
  const app = await renderApp({ initialUrl: '/import-url' });
  app.network.setResponse(url, { body: createSingleTrackGpx('Col') });

  await enterText('Web address', url);
  await pressButton('Import');
  await downloadArea(app);
  await pressButton('Share image');
  await pressButton('Close');
  await pressButton('Follow on map');
  await app.moveTo(0, 0);
  await app.restart();

  expect(app.network.requestedUrls).toEqual([url]);
  expect(app.maps.packRequests).toHaveLength(1);
  expect(app.maps.snapshotRequests).toHaveLength(1);
  expect(app.system.openedUrls).toEqual([]);
  expect(globalFetch).not.toHaveBeenCalled();
});
