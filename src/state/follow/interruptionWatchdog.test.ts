import {
  advanceTime,
  createFollowingHarness,
  type FollowHarness,
} from '@test/stores/followHarness';

const TIMEOUT_MS = 180_000;

async function createBackgroundHarness(): Promise<FollowHarness> {
  const app = await createFollowingHarness();
  await app.setAppActive(false);
  return app;
}

function getShownIds({ alerts }: FollowHarness): string[] {
  alerts.showDueNotifications(Date.now());
  return alerts.shownNotifications.map(({ id }) => id);
}

test('a follow schedules the notification 3 minutes ahead, with no Mute action', async () => {
  const app = await createFollowingHarness();
  expect(app.alerts.scheduledNotifications).toMatchObject([
    { title: 'Alerts interrupted', muteLabel: null, dueAtMs: Date.now() + TIMEOUT_MS },
  ]);
});

test('fixes postpone it once a minute', async () => {
  const app = await createBackgroundHarness();
  const scheduleNotification = jest.spyOn(app.alerts, 'scheduleNotification');
  for (let count = 0; count < 120; count += 1) await app.moveTo(0, 100);
  expect(scheduleNotification).toHaveBeenCalledTimes(10);
  expect(getShownIds(app)).toEqual([]);
});

test('a fix postpones it after the clock is set back', async () => {
  const app = await createBackgroundHarness();
  jest.setSystemTime(Date.now() - 3_600_000);
  await app.moveTo(0, 100);
  expect(app.alerts.scheduledNotifications).toMatchObject([{ dueAtMs: Date.now() + TIMEOUT_MS }]);
});

test('a fix in a headless start postpones it', async () => {
  const app = await createBackgroundHarness();
  app.startHeadless();
  await app.moveTo(0, 100);
  expect(app.alerts.scheduledNotifications).toMatchObject([{ dueAtMs: Date.now() + TIMEOUT_MS }]);
});

test('it shows when fixes stop', async () => {
  const app = await createBackgroundHarness();
  await advanceTime(TIMEOUT_MS);
  expect(getShownIds(app)).toEqual(['interrupted']);
});

test('the next fix dismisses it and schedules it again', async () => {
  const app = await createBackgroundHarness();
  await advanceTime(TIMEOUT_MS);
  app.alerts.showDueNotifications(Date.now());
  await app.moveTo(0, 100);
  expect(getShownIds(app)).toEqual([]);
  expect(app.alerts.scheduledNotifications).toHaveLength(1);
});

test('stale fixes do not postpone it', async () => {
  const app = await createBackgroundHarness();
  const timestamp = Date.now();
  await advanceTime(TIMEOUT_MS);
  await app.moveTo(0, 100, { timestamp });
  expect(getShownIds(app)).toEqual(['interrupted']);
});

test('approximate fixes do not postpone it', async () => {
  const app = await createBackgroundHarness();
  app.location.setAccess({ isLocationPrecise: false });
  for (let count = 0; count < 36; count += 1) await app.moveTo(0, 100, { accuracyM: 2000 });
  expect(getShownIds(app)).toEqual(['interrupted']);
});

test('it still shows when a permission revoked in the background ends the task', async () => {
  const app = await createBackgroundHarness();
  app.location.setAccess({ backgroundLocation: 'denied' });
  app.startHeadless();
  await app.moveTo(0, 100);
  await advanceTime(TIMEOUT_MS);
  expect(app.location.backgroundTask).toBeNull();
  expect(getShownIds(app)).toEqual(['interrupted']);
});

test('it takes new vibration and beep settings at once', async () => {
  const app = await createFollowingHarness();
  await app.updateSettings({ beep: false });
  expect(app.alerts.scheduledNotifications).toMatchObject([{ vibrate: true, beep: false }]);
});
