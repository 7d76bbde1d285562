import { createBundledPoiService } from './bundledPoiService';

test('lists only the bundled points inside the bounds', () => {
  expect(createBundledPoiService().listPointsOfInterest([85.44, 28.08, 85.45, 28.09])).toEqual([
    { id: 'p1', name: 'Surya Peak', category: 'peak', lat: 28.08438, lon: 85.44375 },
  ]);
});

test('gives every bundled point its own id', () => {
  const points = createBundledPoiService().listPointsOfInterest([-180, -90, 180, 90]);

  expect(points.length).toBeGreaterThan(1);
  expect(new Set(points.map(({ id }) => id)).size).toBe(points.length);
});
