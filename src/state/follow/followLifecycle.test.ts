import {
  advanceTime,
  createFollowHarness,
  createFollowingHarness,
  type FollowHarness,
} from '@test/stores/followHarness';
import { createPoint } from '@test/tracks/syntheticTracks';

function getProgressM(app: FollowHarness): number {
  return Math.round(app.getPosition().session!.progressM);
}

async function createHarnessAt1000M(): Promise<FollowHarness> {
  const app = await createFollowingHarness();
  await app.moveTo(0, 1000);
  return app;
}

describe('starting', () => {
  test('follows the track in its library direction', async () => {
    const app = await createFollowHarness();
    await app.getLibrary().updateTrack(app.trackId, { isReversed: true });
    await app.getFollow().startFollow(app.trackId);
    expect(app.getFollow()).toMatchObject({
      status: 'active',
      trackId: app.trackId,
      track: { isReversed: true },
    });
  });

  test('the followed track again keeps the progress', async () => {
    const app = await createHarnessAt1000M();
    await app.getFollow().startFollow(app.trackId);
    expect(getProgressM(app)).toBe(1000);
  });

  test('the followed track again after arrival begins a new follow', async () => {
    const app = await createFollowingHarness({ points: [createPoint(0, 0), createPoint(0, 500)] });
    for (let northM = 0; northM <= 500; northM += 10) await app.moveTo(0, northM);
    expect(app.getPosition().session?.followPhase).toBe('arrived');
    await app.getFollow().startFollow(app.trackId);
    expect(app.getPosition().session).toMatchObject({ followPhase: 'starting', progressM: 0 });
  });

  test('another track replaces the follow and its alert', async () => {
    const app = await createFollowingHarness();
    await app.leaveTrack();
    const trackId = await app.addTrack('Valley');
    await app.getFollow().startFollow(trackId);
    expect(app.getPosition().session).toMatchObject({ trackId, offTrack: false });
  });

  test('two tracks at once follows the last', async () => {
    const app = await createFollowHarness();
    const trackId = await app.addTrack('Valley');
    await Promise.all([app.trackId, trackId].map(app.getFollow().startFollow));
    await app.restartApp();
    expect(app.getFollow().track?.id).toBe(trackId);
  });

  test('and stopping at once leaves nothing running or stored', async () => {
    const app = await createFollowHarness();
    await Promise.all([app.getFollow().startFollow(app.trackId), app.getFollow().stopFollow()]);
    expect(app.getFollow().status).toBe('idle');
    expect(app.location.backgroundTask).toBeNull();
    expect(app.keyValueStore.getEntries()).not.toHaveProperty('follow');
  });

  test('a track that is being deleted ends idle', async () => {
    const app = await createFollowHarness();
    await Promise.all([
      app.getFollow().startFollow(app.trackId),
      app.getLibrary().deleteTrack(app.trackId),
    ]);
    await advanceTime();
    expect(app.getFollow().status).toBe('idle');
  });

  test('a track that cannot be read fails, and resuming retries it', async () => {
    const app = await createFollowHarness();
    app.keyValueStore.setReadsFailing(true);
    await app.getFollow().startFollow(app.trackId);
    expect(app.getFollow()).toMatchObject({ status: 'failed', trackId: app.trackId, track: null });
    app.keyValueStore.setReadsFailing(false);
    await app.getFollow().resumeFollow();
    expect(app.getFollow().status).toBe('active');
  });
});

describe('reversing', () => {
  test('mirrors the progress and leaves the library direction alone', async () => {
    const app = await createHarnessAt1000M();
    await app.getFollow().reverseFollow();
    expect(getProgressM(app)).toBe(4000);
    expect(app.getLibrary().tracks[0]?.isReversed).toBe(false);
  });

  test('with a double tap reverses once', async () => {
    const app = await createFollowingHarness();
    await Promise.all([app.getFollow().reverseFollow(), app.getFollow().reverseFollow()]);
    expect(app.getFollow().track?.isReversed).toBe(true);
  });

  test('is no longer offered once the offer is dismissed', async () => {
    const app = await createHarnessAt1000M();
    for (let northM = 1000; northM >= 700; northM -= 10) await app.moveTo(0, northM);
    expect(app.getPosition().session?.shouldOfferReverse).toBe(true);
    app.getFollow().dismissReverseOffer();
    await app.moveTo(0, 690);
    expect(app.getPosition().session?.shouldOfferReverse).toBe(false);
  });
});

describe('a library change', () => {
  test('of direction reverses the follow', async () => {
    const app = await createHarnessAt1000M();
    await app.getLibrary().updateTrack(app.trackId, { isReversed: true });
    await advanceTime();
    expect(app.getFollow().track?.isReversed).toBe(true);
    expect(getProgressM(app)).toBe(4000);
  });

  test('of profile keeps the direction and progress of a reversed follow', async () => {
    const app = await createHarnessAt1000M();
    await app.getFollow().reverseFollow();
    await app.getLibrary().updateTrack(app.trackId, { profile: 'cycling' });
    await advanceTime();
    expect(app.getFollow().track).toMatchObject({ profile: 'cycling', isReversed: true });
    expect(getProgressM(app)).toBe(4000);
  });

  test('that deletes the track ends the follow', async () => {
    const app = await createFollowingHarness();
    await app.getLibrary().deleteTrack(app.trackId);
    await advanceTime();
    expect(app.getFollow()).toMatchObject({ status: 'idle', trackId: null, track: null });
    expect(app.getPosition().session).toBeNull();
  });

  test('that deletes another track keeps the follow', async () => {
    const app = await createFollowingHarness();
    await app.getLibrary().deleteTrack(await app.addTrack('Valley'));
    await advanceTime();
    expect(app.getFollow().status).toBe('active');
  });
});

describe('a restart', () => {
  test('resumes the follow with its direction and progress', async () => {
    const app = await createHarnessAt1000M();
    await app.getFollow().reverseFollow();
    await app.restartApp();
    expect(app.getFollow()).toMatchObject({ status: 'active', track: { isReversed: true } });
    expect(getProgressM(app)).toBe(4000);
  });

  test('does not resume a stopped follow', async () => {
    const app = await createFollowingHarness();
    await app.getFollow().stopFollow();
    await app.restartApp();
    expect(app.getFollow().status).toBe('idle');
  });

  test('with an unreadable follow shows a toast and removes the record', async () => {
    const app = await createFollowingHarness();
    await app.keyValueStore.setItem('follow', '{"schemaVersion":1,"trackId":7}');
    await app.restartApp();
    expect([app.getFollow().status, app.getLastToastKey()]).toEqual(['idle', 'followUnreadable']);
    expect(app.keyValueStore.getEntries()).not.toHaveProperty('follow');
  });

  test('with failing reads waits for a retry while the app is on screen', async () => {
    const app = await createFollowingHarness();
    app.keyValueStore.setReadsFailing(true);
    await app.restartApp();
    app.keyValueStore.setReadsFailing(false);
    await app.moveTo(0, 100);
    expect(app.getFollow().status).toBe('failed');
  });

  test('with failing reads keeps the task, and resumes when the app next becomes active', async () => {
    const app = await createFollowingHarness();
    app.keyValueStore.setReadsFailing(true);
    await app.restartApp();
    expect(app.getFollow().status).toBe('failed');
    expect(app.location.backgroundTask).not.toBeNull();
    app.keyValueStore.setReadsFailing(false);
    await app.setAppActive(false);
    await app.setAppActive(true);
    expect(app.getFollow().status).toBe('active');
  });
});
