import { formatCoordinates } from './coordinateText';

const LETTERS = { n: 'N', s: 'S', e: 'E', w: 'O' };

test('writes both notations', () => {
  expect(formatCoordinates({ lat: 45.8326, lon: 6.0852 }, LETTERS)).toEqual({
    decimal: { lat: '45.83260° N', lon: '6.08520° E' },
    sexagesimal: { lat: `45° 49' 57" N`, lon: `6° 05' 07" E` },
  });
});

test('replaces a minus sign with the given hemisphere letter', () => {
  expect(formatCoordinates({ lat: -33.5, lon: -70.25 }, LETTERS).decimal).toEqual({
    lat: '33.50000° S',
    lon: '70.25000° O',
  });
});

test('carries 60 rounded seconds into the minutes and degrees', () => {
  expect(formatCoordinates({ lat: 45.99999, lon: 0 }, LETTERS).sexagesimal.lat).toBe(
    `46° 00' 00" N`,
  );
});
