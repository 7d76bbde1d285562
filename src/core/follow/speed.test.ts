import { createPoint } from '@test/tracks/syntheticTracks';

import { updateMotion, type Motion } from './speed';

type Sample = [timeS: number, eastM: number, speedMps: number | null];

function getMotion(...samples: Sample[]): Motion {
  return samples.reduce<Motion | null>(
    (motion, [timeS, eastM, speedMps]) =>
      updateMotion(motion, {
        ...createPoint(eastM, 0),
        speedMps,
        accuracyM: 5,
        timestamp: timeS * 1000,
      }),
    null,
  )!;
}

describe('speed', () => {
  test('comes from the fix', () => {
    expect(getMotion([0, 0, 1.5]).speedMps).toBe(1.5);
  });

  test('is unknown after one fix without a speed', () => {
    expect(getMotion([0, 0, null]).speedMps).toBeNull();
  });

  test.each([null, -1])('comes from the last two fixes when the fix reports %s', (speedMps) => {
    expect(getMotion([0, 0, speedMps], [5, 10, speedMps]).speedMps).toBeCloseTo(2);
  });

  test('comes from the positions when the receiver always reports 0', () => {
    expect(getMotion([0, 0, 0], [5, 3, 0], [10, 6, 0], [15, 9, 0]).speedMps).toBeCloseTo(0.6);
  });

  test('comes from the positions when they contradict a reported 0', () => {
    expect(getMotion([0, 0, 2], [5, 10, 0]).speedMps).toBeCloseTo(2);
  });

  test('ignores drift when a receiver that measures speed reports 0', () => {
    expect(getMotion([0, 0, 1], [5, 2, 0], [10, 0, 0], [15, 2, 0]).speedMps).toBe(0);
  });

  test('is the mean of the last three fixes', () => {
    expect(getMotion([0, 0, 9], [1, 1, 1], [2, 2, 2], [3, 3, 3]).speedMps).toBe(2);
  });

  test('is 0 below 0.5 km/h', () => {
    expect(getMotion([0, 0, 0.49 / 3.6]).speedMps).toBe(0);
  });

  test('forgets the samples from before a GPS gap', () => {
    expect(getMotion([0, 0, 9], [1, 9, 9], [60, 100, 1]).speedMps).toBe(1);
  });
});

describe('course', () => {
  test('is unknown until the movement exceeds the noise', () => {
    expect(getMotion([0, 0, 1], [3, 3, 1]).courseDeg).toBeNull();
  });

  test('accumulates short steps', () => {
    expect(getMotion([0, 0, 1], [3, 3, 1], [6, 6, 1], [9, 9, 1]).courseDeg).toBeCloseTo(90);
  });

  test('follows a turnaround', () => {
    expect(getMotion([0, 0, 2], [5, 10, 2], [10, 0, 2]).courseDeg).toBeCloseTo(270);
  });

  test('is unknown after a stop', () => {
    expect(
      getMotion([0, 0, 2], [5, 10, 2], [10, 10, 0], [15, 10, 0], [20, 10, 0]).courseDeg,
    ).toBeNull();
  });
});
