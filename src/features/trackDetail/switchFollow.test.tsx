import { screen } from '@testing-library/react-native';

import { renderFollowedTrack, type TestApp } from '@test/screens/renderApp';
import { pressButton, selectTab, withinDialog } from '@test/screens/screenDriver';
import { createFlatTrack, RIDGE } from '@test/screens/screenTracks';

let app: TestApp;

beforeEach(async () => {
  app = await renderFollowedTrack({ tracks: [RIDGE, createFlatTrack('Canal', 900)] });
  await selectTab('Library');
  await pressButton('Canal');
  await pressButton('Follow on map');
});

test('following another track keeps the current follow until it is confirmed', () => {
  expect(app.getStores().follow.getState().trackId).toBe(app.trackIds[0]);
});

test('once confirmed, the map follows the other track', async () => {
  await pressButton('Follow', withinDialog());

  expect(screen.getByLabelText('To go, 900 m')).toBeOnTheScreen();
});
