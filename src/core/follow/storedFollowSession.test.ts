import type { PreparedTrack } from '@core/track/preparedTrack';
import {
  createFixes,
  getProgressAccuracy,
  repeatStep,
  replayFixes,
  replaySteps,
  walkOffTrack,
  walkTrack,
} from '@test/tracks/followReplay';
import { createPoint, prepareSyntheticTrack } from '@test/tracks/syntheticTracks';
import { createPolyline, LINE, OUT_AND_BACK } from '@test/tracks/trackShapes';

import { muteFollowSession } from './followSession';
import {
  shouldStoreFollowSession,
  storedFollowSessionSchema,
  toStoredFollowSession,
} from './storedFollowSession';

const OFF_TRACK = createPoint(100, 500);

let track: PreparedTrack;

beforeAll(async () => {
  track = await prepareSyntheticTrack(createPolyline(LINE));
});

describe('the stored session', () => {
  test('survives JSON and its schema unchanged', () => {
    const steps = [...walkTrack(track, 0, 500), OFF_TRACK, OFF_TRACK];
    const stored = toStoredFollowSession(replaySteps(track, steps).session);

    expect(storedFollowSessionSchema.parse(JSON.parse(JSON.stringify(stored)))).toEqual(stored);
  });

  test('holds no coordinates', () => {
    const { session } = replaySteps(track, walkTrack(track, 0, 500));

    expect(JSON.stringify(toStoredFollowSession(session))).not.toMatch(/"(lat|lon)"/);
  });
});

describe('writes', () => {
  test('come once at the start and once per 100 m', () => {
    expect(replaySteps(track, walkTrack(track, 0, 1050)).writeCount).toBe(11);
  });

  test('stop while the user stands on the track', () => {
    const fixes = createFixes(repeatStep(createPoint(0, 500), 500), { noiseM: 10 });

    expect(replayFixes(track, fixes).writeCount).toBe(1);
  });

  test('come once per repeat while off track', () => {
    const { session } = replaySteps(track, [OFF_TRACK, OFF_TRACK]);

    expect(replaySteps(track, repeatStep(OFF_TRACK, 60), { session }).writeCount).toBe(10);
  });

  test('stop during a distant approach', () => {
    expect(
      replaySteps(
        track,
        walkOffTrack(
          [
            [20_000, 0],
            [1100, 0],
          ],
          100,
        ),
      ).writeCount,
    ).toBe(1);
  });

  test('include a mute', () => {
    const { session } = replaySteps(track, [OFF_TRACK, OFF_TRACK]);

    expect(
      shouldStoreFollowSession(toStoredFollowSession(session), muteFollowSession(session)),
    ).toBe(true);
  });
});

describe('with the session rebuilt from storage before every fix', () => {
  const isHeadless = true;

  test('the alert fires on the second fix and repeats every 30 s', () => {
    const { alertIndices } = replaySteps(track, repeatStep(OFF_TRACK, 14), { isHeadless });

    expect(alertIndices).toEqual([1, 7, 13]);
  });

  test('a mute holds until the user is 200 m farther', () => {
    const session = muteFollowSession(replaySteps(track, [OFF_TRACK, OFF_TRACK]).session);
    const steps = [...repeatStep(OFF_TRACK, 10), createPoint(301, 500)];

    expect(replaySteps(track, steps, { session, isHeadless }).alertIndices).toEqual([10]);
  });

  test('an abandoned approach starts the alerts', () => {
    const steps = walkOffTrack([
      [1500, 500],
      [320, 500],
      [900, 500],
    ]);

    expect(replaySteps(track, steps, { isHeadless }).session.offTrack).toBe(true);
  });

  test('the user arrives', () => {
    const { session } = replaySteps(track, walkTrack(track, 0, 3000), { isHeadless });

    expect(session.followPhase).toBe('arrived');
  });

  test('the reverse offer comes', () => {
    const { session } = replaySteps(track, walkTrack(track, 1000, 790), { isHeadless });

    expect(session.shouldOfferReverse).toBe(true);
  });

  test('progress keeps the right leg of an out-and-back', async () => {
    const outAndBack = await prepareSyntheticTrack(createPolyline(OUT_AND_BACK));
    const fixes = createFixes(walkTrack(outAndBack, 0, 4000), { noiseM: 10, accuracyM: 10 });

    expect(
      getProgressAccuracy(replayFixes(outAndBack, fixes, { isHeadless })),
    ).toBeGreaterThanOrEqual(0.99);
  });
});
