import { createI18n } from '@i18n/createI18n';
import {
  advanceTime,
  createFix,
  createFollowingHarness,
  type FollowHarness,
} from '@test/stores/followHarness';

async function moveHeadless(app: FollowHarness, eastM: number, fixCount = 1): Promise<void> {
  for (let count = 0; count < fixCount; count += 1) {
    app.startHeadless();
    await app.moveTo(eastM, 100);
  }
}

test('the second off-track fix alerts although each fix has new stores', async () => {
  const app = await createFollowingHarness();
  await moveHeadless(app, 80);
  expect(app.alerts.notificationHistory).toEqual([]);
  await moveHeadless(app, 80);
  expect(app.alerts.notificationHistory).toMatchObject([{ id: 'offTrack', vibrate: true }]);
});

test('a fix delivered again to a new process counts once', async () => {
  const app = await createFollowingHarness();
  const fix = createFix(80, 100);
  for (let count = 0; count < 2; count += 1) {
    app.startHeadless();
    await app.location.emitFix(fix);
  }
  expect(app.alerts.notificationHistory).toEqual([]);
});

test('the alert repeats after 30 s and no sooner', async () => {
  const app = await createFollowingHarness();
  await moveHeadless(app, 80, 7);
  expect(app.alerts.notificationHistory).toHaveLength(1);
  await moveHeadless(app, 80);
  expect(app.alerts.notificationHistory).toHaveLength(2);
});

test('returning to the track dismisses the notification of an earlier process', async () => {
  const app = await createFollowingHarness();
  await moveHeadless(app, 80, 2);
  await moveHeadless(app, 10);
  expect(app.alerts.shownNotifications).toEqual([]);
});

test('Mute works as the first event of a process', async () => {
  const app = await createFollowingHarness();
  await moveHeadless(app, 80, 2);
  app.startHeadless();
  await app.getFollow().muteAlert();
  await moveHeadless(app, 80, 10);
  expect(app.alerts.notificationHistory).toHaveLength(1);
  expect(app.alerts.shownNotifications).toEqual([]);
});

test('the notification uses the stored language, units and toggles', async () => {
  const app = await createFollowingHarness({
    settings: { language: 'fr', units: 'imperial', beep: false },
  });
  await moveHeadless(app, 80, 2);
  const translate = createI18n().getFixedT('fr');
  expect(app.getStores().i18n.language).toBe('fr');
  expect(app.alerts.shownNotifications).toMatchObject([
    {
      title: translate('alert.offTrackTitle', { distance: '260\u00A0ft' }),
      body: translate('alert.trackDirection', { direction: translate('direction.w') }),
      beep: false,
    },
  ]);
});

test('the stored threshold applies', async () => {
  const app = await createFollowingHarness({ settings: { thresholdM: 100 } });
  await moveHeadless(app, 80, 2);
  expect(app.alerts.notificationHistory).toEqual([]);
});

test('approximate location raises no alert', async () => {
  const app = await createFollowingHarness({ access: { isLocationPrecise: false } });
  await moveHeadless(app, 80, 2);
  expect(app.alerts.notificationHistory).toEqual([]);
});

test('the running task is not started again', async () => {
  const app = await createFollowingHarness();
  const startBackgroundTask = jest.spyOn(app.location, 'startBackgroundTask');
  await moveHeadless(app, 0);
  expect(startBackgroundTask).not.toHaveBeenCalled();
});

test('coming on screen restores a task that the system has ended since', async () => {
  const app = await createFollowingHarness();
  await moveHeadless(app, 0);
  app.location.backgroundTask = null;
  await app.setAppActive(true);
  expect(app.location.backgroundTask).not.toBeNull();
});

test('the task stops when no follow is stored', async () => {
  const app = await createFollowingHarness();
  await app.keyValueStore.removeItems(['follow']);
  await moveHeadless(app, 0);
  expect(app.location.backgroundTask).toBeNull();
  expect(app.alerts.scheduledNotifications).toEqual([]);
});

test('the task stops when the followed track no longer exists', async () => {
  const app = await createFollowingHarness();
  await app.keyValueStore.removeItems([`track:${app.trackId}`]);
  await moveHeadless(app, 0);
  expect(app.location.backgroundTask).toBeNull();
});

test('a read failure keeps the task, and later fixes alert once storage recovers', async () => {
  const app = await createFollowingHarness();
  app.keyValueStore.setReadsFailing(true);
  await moveHeadless(app, 80);
  expect(app.location.backgroundTask).not.toBeNull();
  app.keyValueStore.setReadsFailing(false);
  await app.leaveTrack();
  expect(app.alerts.notificationHistory).toHaveLength(1);
});

test('an unreadable follow ends in the interruption notification', async () => {
  const app = await createFollowingHarness();
  await app.keyValueStore.setItem('follow', '{');
  await moveHeadless(app, 0, 36);
  app.alerts.showDueNotifications(Date.now());
  expect(app.alerts.shownNotifications).toMatchObject([{ id: 'interrupted' }]);
});

test('an unreadable follow is explained once the app comes on screen', async () => {
  const app = await createFollowingHarness();
  await app.keyValueStore.setItem('follow', '{');
  await moveHeadless(app, 0);
  await app.setAppActive(true);
  await advanceTime();
  expect(app.getLastToastKey()).toBe('followUnreadable');
});
