import { getScaleBarLength } from './scaleBar';

const METRIC = { short: 'm', shortM: 1, long: 'km', longM: 1000 };
const IMPERIAL = { short: 'ft', shortM: 0.3048, long: 'mi', longM: 1609.344 };

test.each([
  [1.5, 100, 'm', 66.67, METRIC],
  [4, 200, 'm', 50, METRIC],
  [9.9, 500, 'm', 50.51, METRIC],
  [10, 1, 'km', 100, METRIC],
  [2, 500, 'ft', 76.2, IMPERIAL],
  [40, 2, 'mi', 80.47, IMPERIAL],
])('at %d m a pixel, shows %d %s over %d pixels', (metresPerPixel, value, unit, pixels, units) => {
  expect(getScaleBarLength(metresPerPixel, 100, units)).toEqual({
    value,
    unit,
    pixelCount: expect.closeTo(pixels, 1),
  });
});
