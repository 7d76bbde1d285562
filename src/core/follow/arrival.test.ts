import type { PreparedTrack } from '@core/track/preparedTrack';
import {
  createFixes,
  repeatStep,
  replayFixes,
  replaySteps,
  walkTrack,
  type Step,
} from '@test/tracks/followReplay';
import { createPoint, prepareSyntheticTrack } from '@test/tracks/syntheticTracks';
import { createPolyline, LINE, LOOP, OUT_AND_BACK } from '@test/tracks/trackShapes';

let line: PreparedTrack;
let loop: PreparedTrack;

beforeAll(async () => {
  line = await prepareSyntheticTrack(createPolyline(LINE));
  loop = await prepareSyntheticTrack(createPolyline(LOOP));
});

function replayAfterArrival(track: PreparedTrack, steps: Step[]) {
  const { session } = replaySteps(track, walkTrack(track, 0, track.distanceM, 25));
  return replaySteps(track, steps, { session });
}

describe('arrival', () => {
  test('comes within 30 m of the end', () => {
    const { session } = replaySteps(line, [...walkTrack(line, 2000, 2960), createPoint(0, 2975)]);

    expect(session).toMatchObject({ followPhase: 'arrived', arrivedAt: session.lastFixAt });
  });

  test('comes after a full loop', () => {
    expect(replayAfterArrival(loop, []).session.followPhase).toBe('arrived');
  });

  test('does not come from standing at the start of a loop', () => {
    const fixes = createFixes(repeatStep(createPoint(0, 0), 500), { noiseM: 10, accuracyM: 10 });

    expect(replayFixes(loop, fixes).session.followPhase).toBe('following');
  });

  test('does not come from starting at the end', () => {
    const steps = repeatStep(createPoint(0, 3000), 5);

    expect(replaySteps(line, steps).session.followPhase).toBe('following');
  });

  test('does not come from a short return to the start of an out-and-back', async () => {
    const track = await prepareSyntheticTrack(createPolyline(OUT_AND_BACK));
    const steps = [...walkTrack(track, 0, 300), ...walkTrack(track, 300, 0)];

    expect(replaySteps(track, steps).session.followPhase).toBe('following');
  });

  test('does not come far beside the end, even within a wide threshold', () => {
    const steps = [...walkTrack(line, 2000, 2900), createPoint(300, 3000)];

    expect(replaySteps(line, steps, { thresholdM: 500 }).session.followPhase).toBe('following');
  });
});

describe('after arrival', () => {
  const away = repeatStep(createPoint(100, 3000), 20);

  test('leaving the track alerts once', () => {
    expect(replayAfterArrival(line, away).alertIndices).toEqual([1]);
  });

  test('each new departure alerts once', () => {
    const steps = [...away, createPoint(0, 3000), ...away];

    expect(replayAfterArrival(line, steps).alertIndices).toEqual([1, 22]);
  });

  test('moving 190 m back changes nothing', () => {
    expect(replayAfterArrival(line, walkTrack(line, 3000, 2810)).session.followPhase).toBe(
      'arrived',
    );
  });

  test('moving 200 m back restores the repeats', () => {
    const steps = [...walkTrack(line, 3000, 2795), ...away];

    expect(replayAfterArrival(line, steps).alertIndices).toHaveLength(4);
  });

  test.each([
    [150, 'arrived'],
    [205, 'following'],
  ])('%d m into a second lap, the phase is %s', (distanceM, expectedPhase) => {
    expect(replayAfterArrival(loop, walkTrack(loop, 0, distanceM)).session.followPhase).toBe(
      expectedPhase,
    );
  });
});
