import { fireEvent, screen } from '@testing-library/react-native';

import french from '@i18n/locales/fr.json';
import { renderApp, renderFollowedTrack } from '@test/screens/renderApp';
import {
  pressButton,
  runAction,
  selectRadio,
  selectTab,
  toggleSwitch,
  withinCard,
} from '@test/screens/screenDriver';

async function openSettingsWhileFollowing() {
  const app = await renderFollowedTrack();
  await selectTab('Settings');
  return app;
}

async function slideThresholdTo(end: 'minimumValue' | 'maximumValue'): Promise<void> {
  const slider = screen.getByLabelText('Distance from track');
  await runAction(() => fireEvent(slider, 'valueChange', slider.props[end]));
}

test('the lowest threshold is 20 m, and applies to a running follow', async () => {
  const app = await openSettingsWhileFollowing();

  await slideThresholdTo('minimumValue');
  await app.moveTo(30, 100);
  await app.moveTo(30, 100);

  expect(app.getStores().settings.getState().settings.thresholdM).toBe(20);
  expect(app.alerts.vibrationCount).toBe(1);
});

test('the highest threshold is 500 m, and survives a restart', async () => {
  const app = await renderApp({ initialUrl: '/settings' });

  await slideThresholdTo('maximumValue');
  await app.restart();
  await selectTab('Settings');

  expect(screen.getByLabelText('Distance from track')).toHaveAccessibilityValue({
    text: /^500\sm$/,
  });
});

test('turning alerts off ends the background task and silences a running follow', async () => {
  const app = await openSettingsWhileFollowing();

  await toggleSwitch('Alert me off track');
  await app.moveTo(80, 100);
  await app.moveTo(80, 100);

  expect(app.location.backgroundTask).toBeNull();
  expect(app.alerts).toMatchObject({ vibrationCount: 0, beepCount: 0 });
});

test.each([
  ['Vibration', { vibrationCount: 0, beepCount: 1 }],
  ['Beep', { vibrationCount: 1, beepCount: 0 }],
])('Test the alert plays only the other signal when %s is off', async (name, expectedCounts) => {
  const app = await renderApp({ initialUrl: '/settings' });

  await toggleSwitch(name);
  await pressButton('Test the alert');

  expect(app.alerts).toMatchObject(expectedCounts);
});

test('imperial units apply to the library and to a running follow', async () => {
  await openSettingsWhileFollowing();

  await pressButton('Units');
  await selectRadio('Imperial');

  await selectTab('Library');
  expect(withinCard('Ridge').getByText('1.9 mi')).toBeOnTheScreen();
  await selectTab('Map');
  expect(screen.getByLabelText('To go, 1.9 mi')).toBeOnTheScreen();
});

test('the screen stays on for a follow only while its setting is on', async () => {
  const app = await renderFollowedTrack();
  expect(app.system.isScreenKeptOn).toBe(true);

  await selectTab('Settings');
  await toggleSwitch('Keep screen on to follow');
  await selectTab('Map');

  expect(app.system.isScreenKeptOn).toBe(false);
});

test('the default profile applies to the next import', async () => {
  const app = await renderApp({ initialUrl: '/settings' });
  await pressButton('Default profile');
  await selectRadio('Cycling');

  await selectTab('Library');
  await pressButton('Try sample');

  expect(app.getStores().library.getState().tracks).toMatchObject([{ profile: 'cycling' }]);
});

test("the first language is the phone's", async () => {
  await renderApp({ configureServices: ({ system }) => system.setLocaleTags(['fr-FR']) });

  expect(screen.getByText(french.library.empty.title)).toBeOnTheScreen();
});

test('a FAQ answer shows only while its question is expanded', async () => {
  await renderApp({ initialUrl: '/settings' });
  await pressButton('FAQ');

  await pressButton('Does GPS work without a signal?');
  expect(screen.getByText(/need no mobile network/)).toBeOnTheScreen();

  await pressButton('Does GPS work without a signal?');
  expect(screen.queryByText(/need no mobile network/)).toBeNull();
});

test('About shows the version', async () => {
  await renderApp({ initialUrl: '/settings' });

  await pressButton('About and privacy');

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});
