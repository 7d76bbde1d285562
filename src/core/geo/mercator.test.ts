import { projectToMercator, unprojectFromMercator } from './mercator';

test('projects 45° N 90° E', () => {
  expect(projectToMercator({ lat: 45, lon: 90 })).toEqual({
    x: 0.75,
    y: expect.closeTo(0.359725, 6),
  });
});

test('clamps the pole to the edge of the world', () => {
  expect(projectToMercator({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 6);
});

test('inverts the projection', () => {
  expect(unprojectFromMercator(projectToMercator({ lat: -33.9, lon: -70.6 }))).toEqual({
    lat: expect.closeTo(-33.9, 9),
    lon: expect.closeTo(-70.6, 9),
  });
});
