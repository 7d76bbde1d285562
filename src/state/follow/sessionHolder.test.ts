import { createFix, createFollowingHarness, type FollowHarness } from '@test/stores/followHarness';
import { createPoint } from '@test/tracks/syntheticTracks';

test('the stored follow holds no coordinates', async () => {
  const app = await createFollowingHarness();
  await app.leaveTrack();
  expect(app.keyValueStore.getEntries().follow).toContain('"offTrack":true');
  expect(app.keyValueStore.getEntries().follow).not.toMatch(/"(lat|lon)"/);
});

test('failing writes show one toast and do not stop the alert', async () => {
  const app = await createFollowingHarness();
  const onToast = jest.fn();
  app.getStores().toasts.subscribe(onToast);
  app.keyValueStore.setWritesFailing(true);
  await app.leaveTrack();
  expect(onToast).toHaveBeenCalledTimes(1);
  expect(app.getLastToastKey()).toBe('writeFailed');
  expect(app.alerts.vibrationCount).toBe(1);
});

test('the next fix repeats a failed write', async () => {
  const app = await createFollowingHarness();
  app.keyValueStore.failWrite(1);
  await app.moveTo(0, 1000);
  await app.moveTo(0, 1000);
  await app.restartApp();
  expect(app.getPosition().session?.progressM).toBeCloseTo(1000, 0);
});

test('a stop whose removal fails still ends the task', async () => {
  const app = await createFollowingHarness();
  app.keyValueStore.setWritesFailing(true);
  await app.getFollow().stopFollow();
  expect([app.getFollow().status, app.getLastToastKey()]).toEqual(['idle', 'writeFailed']);
  expect(app.location.backgroundTask).toBeNull();
});

describe('12 hours at one fix a second, alternately on screen and in the background', () => {
  const HOUR_COUNT = 12;
  const REPLAY_TIMEOUT_MS = 180_000;
  const SPEED_MPS = 1.2;
  const DISTANCE_M = HOUR_COUNT * 3600 * SPEED_MPS;
  const hourlySamples: ReturnType<typeof sampleRetainedState>[] = [];
  let app: FollowHarness;
  let writeCount: number;

  function sampleRetainedState() {
    return {
      positionLength: JSON.stringify(app.getPosition()).length,
      storedLength: app.keyValueStore.getEntries().follow!.length,
      keyCount: Object.keys(app.keyValueStore.getEntries()).length,
      timerCount: jest.getTimerCount(),
      watchCount: app.location.getFixWatchCount(),
      scheduledCount: app.alerts.scheduledNotifications.length,
    };
  }

  beforeAll(async () => {
    const points = Array.from({ length: 600 }, (_, index) => createPoint(0, index * 100));
    app = await createFollowingHarness({ points });
    const initialWriteCount = app.keyValueStore.writes.length;
    for (let hour = 0; hour < HOUR_COUNT; hour += 1) {
      await app.setAppActive(false);
      for (let second = 0; second < 3600; second += 1) {
        if (second === 3000) await app.setAppActive(true);
        jest.advanceTimersByTime(1000);
        const northM = (hour * 3600 + second) * SPEED_MPS;
        await app.location.emitFix(createFix(8 * Math.sin(second / 20), northM));
      }
      hourlySamples.push(sampleRetainedState());
    }
    writeCount = app.keyValueStore.writes.length - initialWriteCount;
  }, REPLAY_TIMEOUT_MS);

  test('track the progress with no alert', () => {
    expect(DISTANCE_M - app.getPosition().session!.progressM).toBeLessThan(20);
    expect(app.alerts).toMatchObject({ vibrationCount: 0, notificationHistory: [] });
  });

  test('write about once per 100 m', () => {
    expect(writeCount).toBeLessThanOrEqual(DISTANCE_M / 100 + 5);
  });

  test('retain no more at any hour than after the first', () => {
    const { positionLength, storedLength, ...counts } = hourlySamples[0]!;
    for (const sample of hourlySamples) {
      expect(sample).toMatchObject(counts);
      // The margin allows for numbers with more digits.
      expect(sample.positionLength).toBeLessThan(positionLength * 1.2);
      expect(sample.storedLength).toBeLessThan(storedLength * 1.2);
    }
  });
});
