import {
  advanceTime,
  createFollowHarness,
  createFollowingHarness,
  type FollowHarness,
} from '@test/stores/followHarness';

function getWatchCounts({ location }: FollowHarness) {
  return { fix: location.getFixWatchCount(), heading: location.getHeadingWatchCount() };
}

test('with no follow, location runs only while the Map is visible', async () => {
  const app = await createFollowHarness();
  expect(getWatchCounts(app)).toEqual({ fix: 0, heading: 0 });
  await app.setMapVisible(true);
  expect(getWatchCounts(app)).toEqual({ fix: 1, heading: 1 });
  await app.setMapVisible(false);
  expect(getWatchCounts(app)).toEqual({ fix: 0, heading: 0 });
});

test('a follow watches the position on other tabs, but not the compass', async () => {
  expect(getWatchCounts(await createFollowingHarness())).toEqual({ fix: 1, heading: 0 });
});

test('no watch runs in the background', async () => {
  const app = await createFollowingHarness();
  await app.setMapVisible(true);
  await app.setAppActive(false);
  expect(getWatchCounts(app)).toEqual({ fix: 0, heading: 0 });
});

test.each([
  { foregroundLocation: 'denied' },
  { foregroundLocation: 'undetermined' },
  { areLocationServicesEnabled: false },
] as const)('with %j, the track opens with no watch and no prompt', async (access) => {
  const app = await createFollowingHarness({ access });
  await app.setMapVisible(true);
  expect(app.getFollow().status).toBe('active');
  expect(getWatchCounts(app)).toEqual({ fix: 0, heading: 0 });
  expect(app.location.shownPrompts).toEqual([]);
});

test('a permission granted in the system settings starts the watch on return', async () => {
  const app = await createFollowingHarness({ access: { foregroundLocation: 'denied' } });
  await app.setAppActive(false);
  app.location.setAccess({ foregroundLocation: 'granted' });
  await app.setAppActive(true);
  expect(getWatchCounts(app).fix).toBe(1);
});

test('rapid tab changes leave one watch of each kind', async () => {
  const app = await createFollowHarness();
  [true, false, true, false, true].forEach(app.getFollow().setMapVisible);
  await advanceTime();
  expect(getWatchCounts(app)).toEqual({ fix: 1, heading: 1 });
});

test('a phone with no compass still watches the position', async () => {
  const app = await createFollowHarness();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(app.location, 'watchHeading').mockRejectedValue(new Error('No compass.'));
  await app.setMapVisible(true);
  warn.mockRestore();
  expect(getWatchCounts(app).fix).toBe(1);
});

test.each<[string, (app: FollowHarness) => Promise<void>]>([
  ['the follow stops', (app) => app.getFollow().stopFollow()],
  ['the Map is hidden', (app) => app.setMapVisible(false)],
  ['the app leaves the screen', (app) => app.setAppActive(false)],
  ['the setting is turned off', (app) => app.updateSettings({ keepScreenOn: false })],
])('the screen is kept on until %s', async (_, endKeepAwake) => {
  const app = await createFollowingHarness();
  await app.setMapVisible(true);
  expect(app.system.isScreenKeptOn).toBe(true);
  await endKeepAwake(app);
  expect(app.system.isScreenKeptOn).toBe(false);
});
