import { createFormatter, joinQuantity, type FormatterOptions } from './formatter';

/** Local time, so that the expected text holds in every time zone. */
const AFTERNOON_MS = new Date(2026, 5, 1, 14, 5).getTime();

beforeEach(() => jest.useFakeTimers({ now: AFTERNOON_MS }));
afterEach(() => jest.useRealTimers());

function createTestFormatter(options: Partial<FormatterOptions> = {}) {
  return createFormatter({
    language: 'en',
    units: 'metric',
    localeTags: ['en-GB'],
    uses24HourClock: true,
    ...options,
  });
}

function toNoBreakSpaces(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

test.each([
  ['en', 'metric', ['12.3 km', '12,345 m', '4.5 km/h']],
  ['fr', 'metric', ['12,3 km', '12 345 m', '4,5 km/h']],
  ['es', 'metric', ['12,3 km', '12.345 m', '4,5 km/h']],
  ['en', 'imperial', ['7.7 mi', '40,502 ft', '2.8 mph']],
  ['fr', 'imperial', ['7,7 mi', '40 502 ft', '2,8 mph']],
  ['es', 'imperial', ['7,7 mi', '40.502 ft', '2,8 mph']],
] as const)('formats distance, elevation and speed in %s, %s', (language, units, expected) => {
  const formatter = createTestFormatter({ language, units });

  expect([
    formatter.formatDistance(12_340),
    formatter.formatElevation(12_345),
    joinQuantity(formatter.getSpeedQuantity(1.25)),
  ]).toEqual(expected.map(toNoBreakSpaces));
});

test.each([
  ['en', '12%', '1.5 GB', '1 Jun 2025'],
  ['fr', '12 %', '1,5 Go', '1 juin 2025'],
  ['es', '12 %', '1,5 GB', '1 jun 2025'],
] as const)(
  'formats a percentage, a file size and a date in %s',
  (language, percent, size, date) => {
    const formatter = createTestFormatter({ language });

    expect(formatter.formatPercent(12.4)).toBe(toNoBreakSpaces(percent));
    expect(formatter.formatFileSize(1_500_000_000)).toBe(toNoBreakSpaces(size));
    expect(formatter.formatDate('2025-06-01T12:00:00')).toBe(date);
  },
);

test.each([
  ['metric', 83, '83 m'],
  ['metric', 444, '440 m'],
  ['metric', 996, '1.0 km'],
  ['metric', 99_960, '100 km'],
  ['imperial', 100, '330 ft'],
  ['imperial', 305, '0.2 mi'],
] as const)('rounds a %s distance of %d m to %s', (units, distanceM, expected) => {
  expect(createTestFormatter({ units }).formatDistance(distanceM)).toBe(toNoBreakSpaces(expected));
});

test.each([
  [1500, '25 min', '25 min'],
  [3590, '1 h', '1:00 h'],
  [7500, '2 h 05', '2:05 h'],
  [432_000, '120 h', '120 h'],
])('formats a duration of %d s', (durationS, text, figure) => {
  const { formatDuration, getDurationQuantity } = createTestFormatter();

  expect(formatDuration(durationS)).toBe(toNoBreakSpaces(text));
  expect(joinQuantity(getDurationQuantity(durationS))).toBe(toNoBreakSpaces(figure));
});

test('shows a dash with no unit for a missing value', () => {
  const { formatElevation, getSpeedQuantity } = createTestFormatter();

  expect([formatElevation(null), joinQuantity(getSpeedQuantity(null))]).toEqual(['—', '—']);
});

test('leaves the current year out of a date', () => {
  expect(createTestFormatter().formatDate('2026-03-09T12:00:00')).toBe('9 Mar');
});

test('shows no negative zero', () => {
  expect(createTestFormatter().formatNumber(-0.2)).toBe('0');
});

test('rounds a small file up to one megabyte', () => {
  expect(createTestFormatter().formatFileSize(20_000)).toBe(toNoBreakSpaces('1 MB'));
});

test("takes regional conventions from the phone's locale in the chosen language", () => {
  const formatter = createTestFormatter({ language: 'es', localeTags: ['fr-FR', 'es-MX'] });

  expect(formatter.formatNumber(4.5, 1)).toBe('4.5');
});

test.each([
  [true, /^14:05$/],
  [false, /^2:05\spm$/],
])('follows the clock setting uses24HourClock=%s', (uses24HourClock, expectedPattern) => {
  expect(createTestFormatter({ uses24HourClock }).formatTime(AFTERNOON_MS)).toMatch(
    expectedPattern,
  );
});
