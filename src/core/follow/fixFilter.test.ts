import { createPoint } from '@test/tracks/syntheticTracks';

import type { Fix } from './fix';
import { getKnownAccuracyM, isFixDue, isUsableFix } from './fixFilter';

const NOW_MS = 1_000_000;

function createFix(overrides: Partial<Fix> = {}): Fix {
  return { ...createPoint(0, 0), speedMps: 1, accuracyM: 5, timestamp: NOW_MS, ...overrides };
}

describe('isUsableFix', () => {
  test.each<[string, Partial<Fix>]>([
    ['a fresh fix', {}],
    ['a fix that is 30 s old', { timestamp: NOW_MS - 30_000 }],
    ['a null accuracy', { accuracyM: null }],
    ['an accuracy of 0', { accuracyM: 0 }],
    ['a poor accuracy', { accuracyM: 300 }],
  ])('accepts %s', (_, overrides) => {
    expect(isUsableFix(createFix(overrides), null, NOW_MS)).toBe(true);
  });

  test.each<[string, Partial<Fix>]>([
    ['a stale fix', { timestamp: NOW_MS - 30_001 }],
    ['a negative accuracy', { accuracyM: -1 }],
    ['a latitude that is not a number', { lat: NaN }],
    ['a longitude out of range', { lon: 181 }],
  ])('rejects %s', (_, overrides) => {
    expect(isUsableFix(createFix(overrides), null, NOW_MS)).toBe(false);
  });

  test('rejects a duplicate', () => {
    expect(isUsableFix(createFix(), NOW_MS, NOW_MS)).toBe(false);
  });

  test('rejects a fix older than the last', () => {
    expect(isUsableFix(createFix({ timestamp: NOW_MS - 1000 }), NOW_MS, NOW_MS)).toBe(false);
  });

  test('accepts fixes after the clock is set back', () => {
    expect(isUsableFix(createFix(), NOW_MS + 3_600_000, NOW_MS)).toBe(true);
  });
});

describe('isFixDue', () => {
  test('accepts the first fix', () => {
    expect(isFixDue(createFix(), null, 'hiking')).toBe(true);
  });

  test.each([
    ['hiking', 5.1, 1000, true],
    ['hiking', 0, 5000, true],
    ['hiking', 0, 4600, true],
    ['hiking', 4, 4000, false],
    ['cycling', 15.1, 500, true],
    ['cycling', 0, 1900, true],
    ['cycling', 14, 1000, false],
  ] as const)(
    'when %s, after %d m and %d ms, returns %s',
    (profile, northM, elapsedMs, expected) => {
      const fix = createFix({ ...createPoint(0, northM), timestamp: NOW_MS + elapsedMs });

      expect(isFixDue(fix, createFix(), profile)).toBe(expected);
    },
  );
});

test.each([null, 0, -1])('treats an accuracy of %s as unknown', (accuracyM) => {
  expect(getKnownAccuracyM(createFix({ accuracyM }))).toBeNull();
});
