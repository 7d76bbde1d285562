import { advanceTime, createFix, createFollowingHarness } from '@test/stores/followHarness';

test('a fix delivered by both the watch and the task counts once', async () => {
  const app = await createFollowingHarness();
  await app.moveTo(80, 100);
  expect(app.getPosition().session).toMatchObject({ offTrackFixCount: 1, offTrack: false });
});

test('a fix 20 m from the track clears the alert', async () => {
  const app = await createFollowingHarness();
  await app.leaveTrack();
  await app.moveTo(20, 100);
  expect(app.getPosition().session?.offTrack).toBe(false);
});

test('stale fixes raise no alert', async () => {
  const app = await createFollowingHarness();
  await app.moveTo(80, 100, { timestamp: Date.now() - 120_000 });
  await app.moveTo(80, 100, { timestamp: Date.now() - 110_000 });
  expect(app.getPosition()).toMatchObject({ fix: null, session: { offTrackFixCount: 0 } });
});

test.each([
  ['ahead of', 3_600_000],
  ['behind', -3_600_000],
])('a phone clock one hour %s satellite time still gets its alert', async (_relation, offsetMs) => {
  const app = await createFollowingHarness();
  for (const eastM of [0, 0, 0, 80, 80]) {
    await app.moveTo(eastM, 100, { timestamp: Date.now() + 5000 - offsetMs });
  }
  expect(app.alerts.vibrationCount).toBe(1);
});

test('a cached fix that is delivered again and again stays stale', async () => {
  const app = await createFollowingHarness();
  const timestamp = Date.now() - 3_600_000;
  for (let count = 0; count < 6; count += 1) await app.moveTo(0, 100, { timestamp });
  expect(app.getPosition().fix).toBeNull();
});

test('fixes of unknown accuracy raise an alert', async () => {
  const app = await createFollowingHarness();
  await app.moveTo(80, 100, { accuracyM: null });
  await app.moveTo(80, 100, { accuracyM: 0 });
  expect(app.alerts.vibrationCount).toBe(1);
});

test.each([
  ['hiking', [0, 5, 10]],
  ['cycling', [0, 2, 4, 6, 8, 10]],
] as const)(
  'a stationary %s user is updated at the profile interval',
  async (profile, expected) => {
    const app = await createFollowingHarness();
    await app.getLibrary().updateTrack(app.trackId, { profile });
    await advanceTime();
    const startMs = Date.now();
    const updateTimesS = new Set<number>();
    for (let second = 0; second <= 10; second += 1) {
      await app.location.emitFix(createFix(0, 100));
      updateTimesS.add((app.getPosition().fix!.timestamp - startMs) / 1000);
      await advanceTime(1000);
    }
    expect([...updateTimesS]).toEqual(expected);
  },
);

test('a new follow takes its first fix without waiting for the cadence', async () => {
  const app = await createFollowingHarness();
  await app.moveTo(0, 100);
  await app.getFollow().startFollow(await app.addTrack('Valley'));
  await advanceTime(1000);
  await app.location.emitFix(createFix(0, 100));
  expect(app.getPosition().session?.followPhase).toBe('following');
});

test('a new threshold applies to the next fix', async () => {
  const app = await createFollowingHarness();
  await app.updateSettings({ thresholdM: 100 });
  await app.leaveTrack();
  expect(app.alerts.vibrationCount).toBe(0);
});

describe('a batch in the background', () => {
  /** Each entry is `[ageS, eastM]`. */
  async function emitBatch(entries: [number, number][]) {
    const app = await createFollowingHarness();
    await app.setAppActive(false);
    await app.location.emitFixes(
      entries.map(([ageS, eastM]) =>
        createFix(eastM, 100, { timestamp: Date.now() - ageS * 1000 }),
      ),
    );
    return app.alerts.notificationHistory;
  }

  test('with two departures raises one alert, for the last position', async () => {
    const entries: [number, number][] = [80, 80, 0, 90, 95].map((eastM, index) => [
      20 - index * 5,
      eastM,
    ]);
    expect(await emitBatch(entries)).toMatchObject([{ title: 'Off track · 95\u00A0m' }]);
  });

  test('that continues after the alerting fix raises the alert', async () => {
    const entries: [number, number][] = [10, 5, 0].map((ageS) => [ageS, 80]);
    expect(await emitBatch(entries)).toHaveLength(1);
  });

  test('that ends back on the track raises no alert', async () => {
    const entries: [number, number][] = [80, 80, 0].map((eastM, index) => [10 - index * 5, eastM]);
    expect(await emitBatch(entries)).toEqual([]);
  });

  test('is applied in time order', async () => {
    const entries: [number, number][] = [0, 5].map((ageS) => [ageS, 80]);
    expect(await emitBatch(entries)).toHaveLength(1);
  });
});

describe('approximate location', () => {
  test('shows the position but raises no alert', async () => {
    const app = await createFollowingHarness({ access: { isLocationPrecise: false } });
    await app.moveTo(800, 100, { accuracyM: 2000 });
    await app.moveTo(800, 100, { accuracyM: 2000 });
    expect(app.getPosition()).toMatchObject({ gpsStatus: 'weak', session: { offTrack: false } });
    expect(app.alerts.vibrationCount).toBe(0);
  });

  test('chosen while the app is in the background raises no alert', async () => {
    const app = await createFollowingHarness();
    await app.moveTo(0, 100);
    await app.setAppActive(false);
    app.location.setAccess({ isLocationPrecise: false });
    await app.moveTo(800, 100, { accuracyM: 2000 });
    await app.moveTo(800, 100, { accuracyM: 2000 });
    expect(app.alerts.notificationHistory).toEqual([]);
  });

  test('made precise while the app is in the background alerts again', async () => {
    const app = await createFollowingHarness({ access: { isLocationPrecise: false } });
    await app.setAppActive(false);
    app.location.setAccess({ isLocationPrecise: true });
    await app.leaveTrack();
    expect(app.alerts.notificationHistory).toHaveLength(1);
  });
});
