import { findNearestMatch } from '@core/track/spatialIndex';
import type { PreparedTrack } from '@core/track/preparedTrack';
import {
  createFixes,
  getProgressAccuracy,
  repeatStep,
  replayFixes,
  walkOffTrack,
  walkTrack,
  type Replay,
  type Step,
} from '@test/tracks/followReplay';
import { createPoint, prepareSyntheticTrack } from '@test/tracks/syntheticTracks';
import {
  createPolyline,
  createSwitchbacks,
  FIGURE_OF_EIGHT,
  LOOP,
  OUT_AND_BACK,
  type Offset,
} from '@test/tracks/trackShapes';

import { muteFollowSession, type FollowSession } from './followSession';
import { restoreFollowSession, toStoredFollowSession } from './storedFollowSession';

const MIN_PROGRESS_ACCURACY = 0.99;
const THRESHOLD_PLUS_ACCURACY_M = 60;

function prepareShape(corners: Offset[]): Promise<PreparedTrack> {
  return prepareSyntheticTrack(createPolyline(corners));
}

/** Returns the index of the first fix that is the second in a row beyond `limitM`. */
function findSecondFixBeyond(track: PreparedTrack, { updates }: Replay, limitM: number): number {
  const flags = updates.map(
    ({ fix }) => findNearestMatch(track.spatialIndex, fix).deviationM > limitM,
  );
  return flags.findIndex((isBeyond, index) => isBeyond && flags[index - 1]);
}

function countOnTrackAlerts({ updates }: Replay): number {
  return updates.filter(({ fix, shouldAlert }) => shouldAlert && fix.trueProgressM !== undefined)
    .length;
}

describe.each([1, 2, 3])('a replay with 10 m of GPS noise, seed %d', (seed) => {
  function replayNoisySteps(track: PreparedTrack, steps: Step[], session?: FollowSession): Replay {
    const startMs = (session?.lastFixAt ?? 0) + 5000;
    const fixes = createFixes(steps, { noiseM: 10, accuracyM: 10, seed, startMs });
    return replayFixes(track, fixes, { session });
  }

  test.each([
    ['a loop', LOOP],
    ['an out-and-back', OUT_AND_BACK],
    ['a figure of eight', FIGURE_OF_EIGHT],
    ['switchbacks 25 m apart', createSwitchbacks(16, 200, 25)],
  ])('follows %s to its end without an alert', async (_, corners) => {
    const track = await prepareShape(corners);

    const replay = replayNoisySteps(track, walkTrack(track, 0, track.distanceM));

    expect(getProgressAccuracy(replay)).toBeGreaterThanOrEqual(MIN_PROGRESS_ACCURACY);
    expect(replay.alertIndices).toEqual([]);
    expect(replay.session.followPhase).toBe('arrived');
  });

  test('alerts during a shortcut and recovers after it', async () => {
    const track = await prepareShape(OUT_AND_BACK);

    const replay = replayNoisySteps(track, [
      ...walkTrack(track, 0, 600),
      ...walkOffTrack([
        [0, 600],
        [400, 1000],
      ]),
      ...walkTrack(track, 1400, 4000),
    ]);

    expect(replay.alertIndices[0]).toBe(
      findSecondFixBeyond(track, replay, THRESHOLD_PLUS_ACCURACY_M),
    );
    expect(countOnTrackAlerts(replay)).toBe(0);
    expect(getProgressAccuracy(replay)).toBeGreaterThanOrEqual(MIN_PROGRESS_ACCURACY);
  });

  test('keeps the return leg after a restart with progress that is 100 m old', async () => {
    const track = await prepareShape(OUT_AND_BACK);
    const stored = toStoredFollowSession(
      replayNoisySteps(track, walkTrack(track, 0, 2500)).session,
    );

    const replay = replayNoisySteps(
      track,
      walkTrack(track, 2600, 4000),
      restoreFollowSession(stored),
    );

    expect(getProgressAccuracy(replay)).toBe(1);
    expect(replay.alertIndices).toEqual([]);
  });

  test('stays silent on a drive to the trailhead, and follows from there', async () => {
    const track = await prepareShape(LOOP);

    const replay = replayNoisySteps(track, [
      ...walkOffTrack(
        [
          [-15_000, 8000],
          [-400, 500],
          [-400, -200],
          [0, 0],
        ],
        70,
      ),
      ...walkTrack(track, 0, 4000),
    ]);

    expect(replay.alertIndices).toEqual([]);
    expect(getProgressAccuracy(replay)).toBeGreaterThanOrEqual(MIN_PROGRESS_ACCURACY);
  });

  describe('with a lunch stop 150 m off the track', () => {
    let track: PreparedTrack;
    let departure: Replay;
    let lunch: Replay;

    beforeAll(async () => {
      track = await prepareShape(OUT_AND_BACK);
      departure = replayNoisySteps(track, [
        ...walkTrack(track, 0, 500),
        ...walkOffTrack([
          [0, 500],
          [-150, 500],
        ]),
      ]);
      const oneHour = repeatStep(createPoint(-150, 500), 720);
      lunch = replayNoisySteps(track, oneHour, muteFollowSession(departure.session));
    });

    test('alerts on the second off-track fix', () => {
      expect(departure.alertIndices[0]).toBe(
        findSecondFixBeyond(track, departure, THRESHOLD_PLUS_ACCURACY_M),
      );
    });

    test('stays silent for an hour once muted', () => {
      expect(lunch.alertIndices).toEqual([]);
    });

    test('resumes on the same leg', () => {
      const steps = [
        ...walkOffTrack([
          [-150, 500],
          [0, 500],
        ]),
        ...walkTrack(track, 500, 4000),
      ];

      const replay = replayNoisySteps(track, steps, lunch.session);

      expect(countOnTrackAlerts(replay)).toBe(0);
      expect(getProgressAccuracy(replay)).toBeGreaterThanOrEqual(MIN_PROGRESS_ACCURACY);
    });

    test('alerts again 200 m farther when the user walks off the wrong way', () => {
      const unmuteDeviationM = departure.session.deviationM! + 200;

      const replay = replayNoisySteps(
        track,
        walkOffTrack([
          [-150, 500],
          [-600, 500],
        ]),
        lunch.session,
      );

      const unmuteIndex = replay.updates.findIndex(
        ({ session }) => session.deviationM! >= unmuteDeviationM,
      );
      expect(replay.alertIndices.slice(0, 2)).toEqual([unmuteIndex, unmuteIndex + 6]);
    });
  });
});
