import type { PreparedTrack } from '@core/track/preparedTrack';
import { createFixes, repeatStep, replayFixes, replaySteps } from '@test/tracks/followReplay';
import { createPoint, prepareSyntheticTrack } from '@test/tracks/syntheticTracks';
import { createPolyline, LINE } from '@test/tracks/trackShapes';

import { muteFollowSession, type FollowSession } from './followSession';

let track: PreparedTrack;

beforeAll(async () => {
  track = await prepareSyntheticTrack(createPolyline(LINE));
});

/** Replays fixes 5 s apart, with an accuracy of 5 m and a threshold of 50 m. */
function replayDeviations(deviationsM: number[], session?: FollowSession) {
  return replaySteps(
    track,
    deviationsM.map((eastM) => createPoint(eastM, 500)),
    { session },
  );
}

function createMutedSession(deviationM: number): FollowSession {
  return muteFollowSession(replayDeviations([deviationM, deviationM]).session);
}

describe('the alert', () => {
  test('fires on the second off-track fix', () => {
    const { alertIndices, updates } = replayDeviations([0, 80, 80]);

    expect(alertIndices).toEqual([2]);
    expect(updates.map(({ session }) => session.offTrack)).toEqual([false, false, true]);
  });

  test('needs the two fixes in a row', () => {
    expect(replayDeviations([80, 54, 80, 0, 80]).alertIndices).toEqual([]);
  });

  test.each([
    [5, 55],
    [120, 80],
    [null, 50],
    [-1, 50],
  ])('with an accuracy of %s has a limit of %d m', (accuracyM, limitM) => {
    const isOffTrackAt = (eastM: number) =>
      replayFixes(track, createFixes(repeatStep(createPoint(eastM, 500), 2), { accuracyM })).session
        .offTrack;

    expect(isOffTrackAt(limitM - 0.5)).toBe(false);
    expect(isOffTrackAt(limitM + 0.5)).toBe(true);
  });

  test('uses the given threshold', () => {
    const steps = repeatStep(createPoint(80, 500), 2);

    expect(replaySteps(track, steps, { thresholdM: 100 }).alertIndices).toEqual([]);
  });

  test('repeats every 30 s', () => {
    expect(replayDeviations(Array(14).fill(80)).alertIndices).toEqual([1, 7, 13]);
  });

  test('keeps repeating after the clock is set back', () => {
    const { session } = replayDeviations([80, 80]);
    const fixes = createFixes(repeatStep(createPoint(80, 500), 7), { startMs: -3_600_000 });

    expect(replayFixes(track, fixes, { session }).alertIndices).toEqual([0, 6]);
  });

  test('stays active between the threshold and the limit', () => {
    expect(replayDeviations([80, 80, 53]).session.offTrack).toBe(true);
  });

  test('clears within the threshold', () => {
    expect(replayDeviations([80, 80, 49]).session).toMatchObject({
      offTrack: false,
      offSince: null,
    });
  });

  test('fires again without delay on a new departure', () => {
    expect(replayDeviations([80, 80, 20, 80, 80]).alertIndices).toEqual([1, 4]);
  });
});

describe('mute', () => {
  test('stops the repeats and leaves the alert active', () => {
    const { alertIndices, session } = replayDeviations(
      Array(20).fill(299),
      createMutedSession(100),
    );

    expect(alertIndices).toEqual([]);
    expect(session.offTrack).toBe(true);
  });

  test('ends 200 m farther from the track', () => {
    const deviationsM = [...Array(10).fill(100), 301];

    expect(replayDeviations(deviationsM, createMutedSession(100)).alertIndices).toEqual([10]);
  });

  test('ends back within the threshold', () => {
    expect(replayDeviations([20, 80, 80], createMutedSession(100)).alertIndices).toEqual([2]);
  });

  test('does nothing without an active alert', () => {
    const { session } = replayDeviations([80]);

    expect(muteFollowSession(session).mutedAtDeviationM).toBeNull();
  });
});
