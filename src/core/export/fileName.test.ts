import { createSafeFileName } from './fileName';

test.each([
  ['keeps accents and emoji', 'Crête 🥾', 'Crête 🥾.gpx'],
  ['cannot leave its directory', '../../a/b', 'a b.gpx'],
  ['replaces reserved and control characters', 'a:b?\u0000#100%', 'a b 100.gpx'],
  ['falls back when nothing is left', '.../', 'track.gpx'],
  ['stays under 255 bytes', '🥾'.repeat(80), `${'🥾'.repeat(60)}.gpx`],
])('a file name %s', (_title, name, expected) => {
  expect(createSafeFileName(name, 'gpx')).toBe(expected);
});
