import {
  advanceTime,
  createFollowHarness,
  createFollowingHarness,
  type FollowHarness,
} from '@test/stores/followHarness';

test('no task runs without a follow', async () => {
  const app = await createFollowHarness();
  await app.setMapVisible(true);
  expect(app.location.backgroundTask).toBeNull();
});

test('a follow starts the task with its track name and profile interval', async () => {
  const app = await createFollowingHarness();
  expect(app.location.backgroundTask).toMatchObject({
    intervalMs: 5000,
    notificationTitle: 'Following Ridge',
  });
});

test.each<[string, (app: FollowHarness) => Promise<unknown>]>([
  ['stopping', (app) => app.getFollow().stopFollow()],
  ['turning alerts off', (app) => app.updateSettings({ alertsEnabled: false })],
  ['deleting the track', (app) => app.getLibrary().deleteTrack(app.trackId)],
])('%s ends the task and cancels the interruption notification', async (_, endAlerts) => {
  const app = await createFollowingHarness();
  await endAlerts(app);
  await app.moveTo(0, 100);
  expect(app.location.backgroundTask).toBeNull();
  expect(app.alerts.scheduledNotifications).toEqual([]);
});

test('turning alerts on starts the task', async () => {
  const app = await createFollowingHarness({ settings: { alertsEnabled: false } });
  await app.updateSettings({ alertsEnabled: true });
  expect(app.location.backgroundTask).not.toBeNull();
});

test('with background location denied, alerts work on screen and no task runs', async () => {
  const app = await createFollowingHarness({ access: { backgroundLocation: 'denied' } });
  await app.leaveTrack();
  expect(app.location.backgroundTask).toBeNull();
  expect(app.alerts).toMatchObject({ vibrationCount: 1, scheduledNotifications: [] });
});

test('granting background location starts the task', async () => {
  const app = await createFollowingHarness({ access: { backgroundLocation: 'undetermined' } });
  await app.getPermissions().requestPermission('backgroundLocation');
  await advanceTime();
  expect(app.location.backgroundTask).not.toBeNull();
});

test('a new name and profile reach the running task', async () => {
  const app = await createFollowingHarness();
  await app.getLibrary().updateTrack(app.trackId, { name: 'Col', profile: 'cycling' });
  await advanceTime();
  expect(app.location.backgroundTask).toMatchObject({
    intervalMs: 2000,
    notificationTitle: 'Following Col',
  });
});

test('a new language reaches the running task', async () => {
  const app = await createFollowingHarness();
  await app.updateSettings({ language: 'fr' });
  const translate = app.getStores().i18n.getFixedT('fr');
  expect(app.location.backgroundTask?.notificationBody).toBe(
    translate('notification.followingBody'),
  );
});

test('fixes and unrelated settings do not restart the task', async () => {
  const app = await createFollowingHarness();
  const startBackgroundTask = jest.spyOn(app.location, 'startBackgroundTask');
  await app.moveTo(0, 100);
  await app.updateSettings({ thresholdM: 80 });
  await app.setAppActive(false);
  expect(startBackgroundTask).not.toHaveBeenCalled();
});

test('becoming active restores a task that the system ended', async () => {
  const app = await createFollowingHarness();
  await app.setAppActive(false);
  app.location.backgroundTask = null;
  await app.setAppActive(true);
  expect(app.location.backgroundTask).not.toBeNull();
});

test('the task starts once location services are switched on', async () => {
  const app = await createFollowingHarness({ access: { areLocationServicesEnabled: false } });
  expect(app.location.backgroundTask).toBeNull();
  app.location.setAccess({ areLocationServicesEnabled: true });
  await app.getPermissions().refreshPermissions();
  await advanceTime();
  expect(app.location.backgroundTask).not.toBeNull();
});

test('a start with no stored follow ends a task left by an earlier process', async () => {
  const app = await createFollowingHarness();
  await app.keyValueStore.removeItems(['follow']);
  await app.restartApp();
  expect(app.location.backgroundTask).toBeNull();
});

test('a stop during a slow task start leaves no task running', async () => {
  const app = await createFollowHarness();
  const { startBackgroundTask } = app.location;
  app.location.startBackgroundTask = async (options) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await startBackgroundTask(options);
  };
  void app.getFollow().startFollow(app.trackId);
  await advanceTime(500);
  void app.getFollow().stopFollow();
  await advanceTime(1000);
  expect(app.location.backgroundTask).toBeNull();
  expect(app.alerts.scheduledNotifications).toEqual([]);
});

describe('when the system refuses the task', () => {
  async function createRefusedHarness() {
    const app = await createFollowHarness();
    app.location.shouldRefuseBackgroundTask = true;
    await app.getFollow().startFollow(app.trackId);
    return app;
  }

  test('the failure is reported and the interruption notification is scheduled', async () => {
    const app = await createRefusedHarness();
    expect(app.getPermissions().hasBackgroundTaskFailed).toBe(true);
    expect(app.alerts.scheduledNotifications).toHaveLength(1);
  });

  test('a permission refresh retries it', async () => {
    const app = await createRefusedHarness();
    app.location.shouldRefuseBackgroundTask = false;
    await app.getPermissions().refreshPermissions();
    await advanceTime();
    expect(app.location.backgroundTask).not.toBeNull();
    expect(app.getPermissions().hasBackgroundTaskFailed).toBe(false);
  });

  test('stopping clears the failure', async () => {
    const app = await createRefusedHarness();
    await app.getFollow().stopFollow();
    expect(app.getPermissions().hasBackgroundTaskFailed).toBe(false);
  });
});
