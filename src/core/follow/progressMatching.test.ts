import type { PreparedTrack } from '@core/track/preparedTrack';
import {
  createFixes,
  getProgressAccuracy,
  repeatStep,
  replayFixes,
  replaySteps,
  walkOffTrack,
  walkTrack,
  type Step,
} from '@test/tracks/followReplay';
import { createPoint, prepareSyntheticTrack } from '@test/tracks/syntheticTracks';
import { createPolyline, createSwitchbacks, LOOP, OUT_AND_BACK } from '@test/tracks/trackShapes';

let loop: PreparedTrack;
let outAndBack: PreparedTrack;
let switchbacks: PreparedTrack;

beforeAll(async () => {
  loop = await prepareSyntheticTrack(createPolyline(LOOP));
  outAndBack = await prepareSyntheticTrack(createPolyline(OUT_AND_BACK));
  switchbacks = await prepareSyntheticTrack(createPolyline(createSwitchbacks(10, 200, 30)));
});

function getFinalProgressM(track: PreparedTrack, steps: Step[]): number {
  return Math.round(replaySteps(track, steps).session.progressM);
}

function getNoisyAccuracy(track: PreparedTrack, steps: Step[], intervalMs = 5000): number {
  return getProgressAccuracy(
    replayFixes(track, createFixes(steps, { noiseM: 10, accuracyM: 10, intervalMs })),
  );
}

describe('the first fix', () => {
  test('takes the start of a loop, not its end', () => {
    expect(getFinalProgressM(loop, [createPoint(8, 0)])).toBe(0);
  });

  test('takes the earliest of two overlapping legs', () => {
    expect(getFinalProgressM(outAndBack, [createPoint(0, 600)])).toBe(600);
  });

  test('takes the nearest switchback, not an earlier one', () => {
    expect(getFinalProgressM(switchbacks, [createPoint(100, 120)])).toBe(1020);
  });
});

describe('on an out-and-back', () => {
  test('a follow started on the return leg finds it within 60 m', () => {
    expect(getFinalProgressM(outAndBack, walkTrack(outAndBack, 3200, 3260))).toBe(3260);
  });

  test('an early turnaround moves to the return leg', () => {
    const steps = [...walkTrack(outAndBack, 0, 800), ...walkTrack(outAndBack, 800, 650)];

    expect(getFinalProgressM(outAndBack, steps)).toBe(3350);
  });

  test('a few steps back keep the outbound leg', () => {
    const steps = [...walkTrack(outAndBack, 0, 800), ...walkTrack(outAndBack, 800, 740)];

    expect(getFinalProgressM(outAndBack, steps)).toBe(740);
  });

  test('an hour of standing keeps the leg', () => {
    const steps = walkTrack(outAndBack, 0, 1700);

    expect(getNoisyAccuracy(outAndBack, [...steps, ...repeatStep(steps.at(-1)!, 720)])).toBe(1);
  });

  test.each([
    ['across the turnaround', 2300, 2360],
    ['during which the user rested', 1500, 1501],
  ])('progress recovers from a GPS gap %s', (_, fromM, toM) => {
    const { session } = replaySteps(outAndBack, walkTrack(outAndBack, 0, 1500));
    const startMs = session.lastFixAt! + 770_000;
    const fixes = createFixes(walkTrack(outAndBack, fromM, toM), { startMs });

    expect(replayFixes(outAndBack, fixes, { session }).session.progressM).toBeCloseTo(toM, 0);
  });

  test.each([1, 1000])('progress holds with points %d m apart', async (stepM) => {
    const track = await prepareSyntheticTrack(createPolyline(OUT_AND_BACK, stepM));

    expect(getNoisyAccuracy(track, walkTrack(track, 0, 4000))).toBeGreaterThanOrEqual(0.99);
  });

  test('progress holds at cycling speed', () => {
    const steps = walkTrack(outAndBack, 0, 4000, 16);

    expect(getNoisyAccuracy(outAndBack, steps, 2000)).toBeGreaterThanOrEqual(0.99);
  });
});

describe('on a loop', () => {
  test('a follow started midway continues past the start', () => {
    expect(
      getFinalProgressM(loop, [...walkTrack(loop, 3000, 4000), ...walkTrack(loop, 0, 60)]),
    ).toBe(60);
  });

  test('walking backwards counts down from the end', () => {
    expect(getFinalProgressM(loop, walkTrack(loop, 4000, 3940))).toBe(3940);
  });

  test('a second lap of the same line is told from the first', async () => {
    const laps = await prepareSyntheticTrack(createPolyline([...LOOP, ...LOOP.slice(1)]));

    expect(getNoisyAccuracy(laps, walkTrack(laps, 0, 8000))).toBeGreaterThanOrEqual(0.99);
  });

  test('the lap holds when fixes are 80 m and 10 s apart', async () => {
    const laps = await prepareSyntheticTrack(createPolyline([...LOOP, ...LOOP.slice(1)]));

    expect(getNoisyAccuracy(laps, walkTrack(laps, 0, 8000, 80), 10_000)).toBe(1);
  });
});

describe('on switchbacks', () => {
  test('cutting straight up skips the legs between', () => {
    const steps = [
      ...walkTrack(switchbacks, 0, 100),
      ...walkOffTrack([
        [100, 0],
        [100, 120],
      ]),
      ...walkTrack(switchbacks, 1020, 1050),
    ];

    expect(getFinalProgressM(switchbacks, steps)).toBe(1050);
  });

  test('an outlier on another leg is forgotten at the next fix', () => {
    const steps = [...walkTrack(switchbacks, 0, 100), createPoint(100, 120), createPoint(113, 0)];

    expect(getFinalProgressM(switchbacks, steps)).toBe(113);
  });

  test('walking backwards stays on the leg underfoot', () => {
    expect(getNoisyAccuracy(switchbacks, walkTrack(switchbacks, 2270, 0))).toBeGreaterThanOrEqual(
      0.95,
    );
  });
});

test('progress stays where the user left the track', () => {
  expect(getFinalProgressM(loop, [...walkTrack(loop, 0, 500), createPoint(200, 700)])).toBe(500);
});
