import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@dev/fakes/createFakeServices';
import { renderFollowedTrack } from '@test/screens/renderApp';
import { advanceTime, pressButton } from '@test/screens/screenDriver';

type Configuration = (services: FakeServices) => unknown;

async function followWithFix(configureServices?: Configuration) {
  const app = await renderFollowedTrack({ configureServices });
  await app.moveTo(0, 100);
  return app;
}

test.each<[string, Configuration]>([
  [
    'See where you are',
    ({ location }) => location.setAccess({ foregroundLocation: 'undetermined' }),
  ],
  [
    'Get alerts in your pocket',
    ({ location }) => location.setAccess({ backgroundLocation: 'undetermined' }),
  ],
  ['Allow notifications', ({ alerts }) => (alerts.notificationPermission = 'undetermined')],
])('"%s" explains before it prompts, and leaves once granted', async (title, configureServices) => {
  const app = await followWithFix(configureServices);
  const getPromptCount = () => app.location.shownPrompts.length + app.alerts.shownPromptCount;
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(getPromptCount()).toBe(0);

  await pressButton('Continue');

  expect(getPromptCount()).toBe(1);
  expect(screen.queryByText(title)).toBeNull();
});

test.each<[string, Configuration]>([
  ['Location is approximate', ({ location }) => location.setAccess({ isLocationPrecise: false })],
  [
    'Alerts only while Senda is open',
    ({ location }) => location.setAccess({ backgroundLocation: 'denied' }),
  ],
  ['Notifications are off', ({ alerts }) => (alerts.notificationPermission = 'denied')],
])(`"%s" opens the app's settings`, async (title, configureServices) => {
  const app = await followWithFix(configureServices);
  expect(screen.getByText(title)).toBeOnTheScreen();

  await pressButton('Open settings');

  expect(app.system.openedSettingsCount).toBe(1);
});

test('"Location is turned off" opens the location switch, and is rechecked on return', async () => {
  const app = await followWithFix(({ location }) =>
    location.setAccess({ areLocationServicesEnabled: false }),
  );
  expect(screen.getByText('Location is turned off')).toBeOnTheScreen();

  await pressButton('Open settings');
  expect(app.location.openedSettingsCount).toBe(1);

  await app.setAppActive(false);
  app.location.setAccess({ areLocationServicesEnabled: true });
  await app.setAppActive(true);
  expect(screen.queryByText('Location is turned off')).toBeNull();
});

test('a refused background task can be retried', async () => {
  const app = await followWithFix(({ location }) => (location.shouldRefuseBackgroundTask = true));
  expect(screen.getByText('No alerts with the screen off')).toBeOnTheScreen();

  app.location.shouldRefuseBackgroundTask = false;
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Alerts are ready' })).toBeOnTheScreen();
});

test('the bell keeps showing a dismissed background problem', async () => {
  await followWithFix(({ location }) => location.setAccess({ backgroundLocation: 'denied' }));

  await pressButton('Dismiss');
  expect(screen.queryByText('Alerts only while Senda is open')).toBeNull();

  await pressButton('Alerts may not reach you');
  expect(screen.getByText('Alerts only while Senda is open')).toBeOnTheScreen();
});

test('it waits for GPS until the first fix', async () => {
  const app = await renderFollowedTrack();
  expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();

  await app.moveTo(0, 100);

  expect(screen.queryByText('Waiting for GPS')).toBeNull();
});

test('an inaccurate fix shows "Weak GPS"', async () => {
  const app = await renderFollowedTrack();

  await app.moveTo(0, 100, { accuracyM: 45 });

  expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
});

test('lost GPS replaces "On track" and the speed', async () => {
  await followWithFix();
  expect(screen.getByText('On track')).toBeOnTheScreen();

  await advanceTime(20_000);

  expect(screen.getByText('GPS lost')).toBeOnTheScreen();
  expect(screen.queryByText('On track')).toBeNull();
  expect(screen.getByLabelText('Speed, —')).toBeOnTheScreen();
});
