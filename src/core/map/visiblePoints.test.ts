import type { Bounds } from '@core/geo/coordinates';
import { createPoint, SYNTHETIC_ORIGIN } from '@test/tracks/syntheticTracks';

import type { PointOfInterest } from './pointOfInterest';
import { selectVisiblePoints } from './visiblePoints';

/** About 3.3 m a pixel, and 11 km from the centre to the northern edge. */
const VIEW = { center: SYNTHETIC_ORIGIN, zoom: 14, bounds: [6.7, 45.7, 6.9, 45.9] as Bounds };

function createPeak(northM: number): PointOfInterest {
  return { ...createPoint(0, northM), id: `peak-${northM}`, name: '', category: 'peak' };
}

test('omits a point outside the view', () => {
  expect(selectVisiblePoints([0, 12_000].map(createPeak), VIEW, [])).toEqual([createPeak(0)]);
});

test('keeps the earlier of two overlapping points', () => {
  expect(selectVisiblePoints([50, 0, 300].map(createPeak), VIEW, [])).toEqual(
    [50, 300].map(createPeak),
  );
});

test('separates overlapping points at a higher zoom', () => {
  expect(selectVisiblePoints([50, 0].map(createPeak), { ...VIEW, zoom: 17 }, [])).toHaveLength(2);
});

test('keeps a reserved position clear', () => {
  expect(selectVisiblePoints([createPeak(50)], VIEW, [SYNTHETIC_ORIGIN])).toEqual([]);
});

test('returns at most 30 points', () => {
  const points = Array.from({ length: 50 }, (_, index) => createPeak(index * 200));

  expect(selectVisiblePoints(points, VIEW, [])).toEqual(points.slice(0, 30));
});
