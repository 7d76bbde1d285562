import { advanceTime, createFix, createFollowingHarness } from '@test/stores/followHarness';
import { createPoint } from '@test/tracks/syntheticTracks';

describe.each([
  { vibrate: true, beep: true, channelName: 'Alerts with vibration and beep' },
  { vibrate: true, beep: false, channelName: 'Alerts with vibration' },
  { vibrate: false, beep: true, channelName: 'Alerts with beep' },
  { vibrate: false, beep: false, channelName: 'Silent alerts' },
])('with vibrate $vibrate and beep $beep', ({ vibrate, beep, channelName }) => {
  test('a foreground alert plays each enabled signal once and shows no notification', async () => {
    const app = await createFollowingHarness({ settings: { vibrate, beep } });
    await app.leaveTrack();
    expect(app.getPosition().session?.offTrack).toBe(true);
    expect(app.alerts).toMatchObject({
      vibrationCount: Number(vibrate),
      beepCount: Number(beep),
      notificationHistory: [],
    });
  });

  test('a background alert is one notification and no direct signal', async () => {
    const app = await createFollowingHarness({ settings: { vibrate, beep } });
    await app.setAppActive(false);
    await app.leaveTrack();
    expect(app.alerts).toMatchObject({
      vibrationCount: 0,
      beepCount: 0,
      notificationHistory: [{ id: 'offTrack', vibrate, beep, channelName }],
    });
  });

  test('the test alert plays the enabled signals', async () => {
    const app = await createFollowingHarness({ settings: { vibrate, beep } });
    app.getFollow().testAlert();
    expect(app.alerts).toMatchObject({ vibrationCount: Number(vibrate), beepCount: Number(beep) });
  });
});

test('a failing beep does not stop the vibration', async () => {
  const app = await createFollowingHarness();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(app.alerts, 'playBeep').mockRejectedValue(new Error('No audio session.'));
  await app.leaveTrack();
  warn.mockRestore();
  expect(app.alerts.vibrationCount).toBe(1);
});

test('with alerts off, the session tracks progress and the departure but nothing sounds', async () => {
  const app = await createFollowingHarness({ settings: { alertsEnabled: false } });
  await app.moveTo(0, 100);
  await app.leaveTrack();
  expect(app.getPosition().session?.progressM).toBeCloseTo(100, 0);
  expect(app.getPosition().session?.offTrack).toBe(true);
  expect(app.alerts).toMatchObject({ vibrationCount: 0, beepCount: 0, notificationHistory: [] });
});

test('with notifications denied, a background alert falls back to the direct signals', async () => {
  const app = await createFollowingHarness();
  app.alerts.notificationPermission = 'denied';
  await app.getPermissions().refreshPermissions();
  await app.setAppActive(false);
  await app.leaveTrack();
  expect(app.alerts).toMatchObject({ vibrationCount: 1, beepCount: 1 });
});

test('a background alert falls back to the direct signals when its notification fails', async () => {
  const app = await createFollowingHarness();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(app.alerts, 'showNotification').mockRejectedValue(new Error('Channel blocked.'));
  await app.setAppActive(false);
  await app.leaveTrack();
  warn.mockRestore();
  expect(app.alerts).toMatchObject({ vibrationCount: 1, beepCount: 1 });
});

test('becoming active dismisses a notification that is still being posted', async () => {
  const app = await createFollowingHarness();
  const { showNotification } = app.alerts;
  jest.spyOn(app.alerts, 'showNotification').mockImplementation(async (notification) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await showNotification(notification);
  });
  await app.setAppActive(false);
  await app.moveTo(80, 100);
  await advanceTime(5000);
  void app.location.emitFix(createFix(80, 100));
  await advanceTime(500);
  await app.setAppActive(true);
  await advanceTime(500);
  expect(app.alerts.notificationHistory).toHaveLength(1);
  expect(app.alerts.shownNotifications).toEqual([]);
});

test('the notification points to the next segment from inside a gap', async () => {
  const points = [
    [createPoint(0, 0), createPoint(0, 100)],
    [createPoint(0, 1100), createPoint(0, 2000)],
  ];
  const app = await createFollowingHarness({ points });
  await app.moveTo(0, 90);
  await app.setAppActive(false);
  await app.moveTo(0, 290);
  await app.moveTo(0, 300);
  expect(app.alerts.shownNotifications).toMatchObject([
    { title: 'Off track · 800\u00A0m', body: 'Track resumes to the north' },
  ]);
});

describe('after a background alert', () => {
  async function createAlertedHarness() {
    const app = await createFollowingHarness();
    await app.setAppActive(false);
    await app.leaveTrack();
    return app;
  }

  test('the notification gives the distance, the direction and Mute', async () => {
    const app = await createAlertedHarness();
    expect(app.alerts.shownNotifications).toMatchObject([
      { title: 'Off track · 80\u00A0m', body: 'Track is to the west', muteLabel: 'Mute' },
    ]);
  });

  test('a repeat after 30 s replaces the notification', async () => {
    const app = await createAlertedHarness();
    for (let count = 0; count < 6; count += 1) await app.moveTo(90, 100);
    expect(app.alerts.notificationHistory).toHaveLength(2);
    expect(app.alerts.shownNotifications).toMatchObject([{ title: 'Off track · 90\u00A0m' }]);
  });

  test('returning to the track dismisses the notification', async () => {
    const app = await createAlertedHarness();
    await app.moveTo(20, 100);
    expect(app.alerts.shownNotifications).toEqual([]);
  });

  test('stopping dismisses the notification', async () => {
    const app = await createAlertedHarness();
    await app.getFollow().stopFollow();
    expect(app.alerts.shownNotifications).toEqual([]);
  });

  test('becoming active dismisses the notification without signalling again', async () => {
    const app = await createAlertedHarness();
    await app.setAppActive(true);
    await app.moveTo(80, 100);
    expect(app.alerts).toMatchObject({ shownNotifications: [], vibrationCount: 0, beepCount: 0 });
  });

  test('a start on screen dismisses the notification of the previous process', async () => {
    const app = await createAlertedHarness();
    await app.restartApp();
    expect(app.alerts.shownNotifications).toEqual([]);
  });

  test('Mute dismisses the notification and stops the repeats', async () => {
    const app = await createAlertedHarness();
    app.alerts.tapMute();
    await advanceTime(60_000);
    await app.moveTo(80, 100);
    expect(app.alerts.shownNotifications).toEqual([]);
    expect(app.alerts.notificationHistory).toHaveLength(1);
  });

  test('a tap requests the Map until the screens acknowledge it', async () => {
    const app = await createAlertedHarness();
    app.alerts.tapNotification('offTrack');
    expect(app.getFollow().isMapRequested).toBe(true);
    app.getFollow().acknowledgeMapRequest();
    expect(app.getFollow().isMapRequested).toBe(false);
  });
});
