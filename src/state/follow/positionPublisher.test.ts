import {
  advanceTime,
  createFollowHarness,
  createFollowingHarness,
  type FollowHarness,
} from '@test/stores/followHarness';

async function createMapHarness(): Promise<FollowHarness> {
  const app = await createFollowHarness();
  await app.setMapVisible(true);
  return app;
}

describe('the GPS status', () => {
  test('is off while nothing needs a position', async () => {
    expect((await createFollowHarness()).getPosition().gpsStatus).toBe('off');
  });

  test('is waiting until the first fix, however long it takes', async () => {
    const app = await createMapHarness();
    await advanceTime(120_000);
    expect(app.getPosition().gpsStatus).toBe('waiting');
  });

  test.each([
    [30, 'good'],
    [31, 'weak'],
    [null, 'good'],
  ])('with an accuracy of %s is %s', async (accuracyM, expectedStatus) => {
    const app = await createMapHarness();
    await app.moveTo(0, 0, { accuracyM });
    expect(app.getPosition().gpsStatus).toBe(expectedStatus);
  });

  test('is lost 20 s after the last fix, which keeps the position and drops the speed', async () => {
    const app = await createMapHarness();
    await app.moveTo(0, 0);
    const { fix } = app.getPosition();
    await advanceTime(19_999);
    expect(app.getPosition()).toMatchObject({ gpsStatus: 'good', speedMps: 1.2 });
    await advanceTime(1);
    expect(app.getPosition()).toMatchObject({ gpsStatus: 'lost', speedMps: null, fix });
  });

  test('recovers with the next fix', async () => {
    const app = await createMapHarness();
    await app.moveTo(0, 0);
    await advanceTime(60_000);
    await app.moveTo(0, 10);
    expect(app.getPosition().gpsStatus).toBe('good');
  });

  test('is waiting, not lost, on return from a period with no watch', async () => {
    const app = await createMapHarness();
    await app.moveTo(0, 0);
    await app.setAppActive(false);
    await advanceTime(60_000);
    await app.setAppActive(true);
    expect(app.getPosition().gpsStatus).toBe('waiting');
  });
});

test('background fixes do not update the store', async () => {
  const app = await createFollowingHarness();
  await app.setAppActive(false);
  const onChange = jest.fn();
  app.getStores().position.subscribe(onChange);
  await app.leaveTrack();
  await advanceTime(60_000);
  expect(onChange).not.toHaveBeenCalled();
});

test('the store catches up on return', async () => {
  const app = await createFollowingHarness();
  await app.setAppActive(false);
  await app.leaveTrack();
  await app.setAppActive(true);
  expect(app.getPosition()).toMatchObject({
    gpsStatus: 'good',
    fix: { timestamp: Date.now() },
    session: { offTrack: true },
  });
});

test('fixes do not update the follow store', async () => {
  const app = await createFollowingHarness();
  const onChange = jest.fn();
  app.getStores().follow.subscribe(onChange);
  await app.leaveTrack();
  expect(onChange).not.toHaveBeenCalled();
});

describe('the heading', () => {
  test('is the compass heading while stationary', async () => {
    const app = await createMapHarness();
    app.location.emitHeading(200);
    await app.moveTo(0, 0, { speedMps: 0 });
    expect(app.getPosition().headingDeg).toBe(200);
  });

  test('is the direction of travel while moving', async () => {
    const app = await createMapHarness();
    app.location.emitHeading(200);
    await app.moveTo(0, 0);
    await app.moveTo(10, 0);
    expect(app.getPosition().headingDeg).toBeCloseTo(90, 1);
  });

  test('updates at most five times a second and ends on the last reading', async () => {
    const app = await createMapHarness();
    const onChange = jest.fn();
    app.getStores().position.subscribe(onChange);
    for (let index = 1; index <= 50; index += 1) {
      app.location.emitHeading(index * 5);
      await advanceTime(20);
    }
    expect(onChange).toHaveBeenCalledTimes(6);
    expect(app.getPosition().headingDeg).toBe(250);
  });

  test('ignores jitter, also across north', async () => {
    const app = await createMapHarness();
    app.location.emitHeading(359);
    await advanceTime(1000);
    app.location.emitHeading(1);
    expect(app.getPosition().headingDeg).toBe(359);
  });
});
