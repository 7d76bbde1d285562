import { screen } from '@testing-library/react-native';

import { renderFollowedTrack, type TestApp } from '@test/screens/renderApp';
import { pressButton, pressElement, selectTab } from '@test/screens/screenDriver';

let app: TestApp;

beforeEach(async () => {
  app = await renderFollowedTrack();
  await selectTab('Settings');
  await app.moveTo(80, 100);
  await app.moveTo(80, 100);
});

test('an alert shows over another screen, and a tap on it opens the map', async () => {
  await pressElement(screen.getByRole('alert', { name: /^Off track/ }));

  expect(app.getPathname()).toBe('/map');
});

test('Mute uncovers the other screen', async () => {
  await pressButton('Mute');

  expect(screen.queryByRole('alert')).toBeNull();
});
