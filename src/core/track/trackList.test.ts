import { filterTracks, sortTracks } from './trackList';

const tracks = [
  { name: 'Étape 10', distanceM: 9000, createdAt: '2026-03-01T00:00:00.000Z' },
  { name: 'Zermatt', distanceM: 12_000, createdAt: '2026-01-01T00:00:00.000Z' },
  { name: 'étape 2 du Cœur d’Or', distanceM: 800, createdAt: '2026-02-01T00:00:00.000Z' },
];

test.each([
  ['ignores case and accents in the name', 'ETAPE', [0, 2]],
  ['ignores accents in the query', 'zérm', [1]],
  ['requires every word, in any order', '10 etape', [0]],
  ['matches ligatures and apostrophes as a keyboard types them', "coeur d'or", [2]],
  ['keeps every track for a blank query', '  ', [0, 1, 2]],
  ['treats the query as plain text', '.*', []],
])('filterTracks %s', (_, query, expectedIndices) => {
  expect(filterTracks(tracks, query)).toEqual(expectedIndices.map((index) => tracks[index]));
});

test.each([
  ['newest', [0, 2, 1]],
  ['name', [2, 0, 1]],
  ['distance', [2, 0, 1]],
] as const)('sortTracks orders by %s', (sortOrder, expectedIndices) => {
  expect(sortTracks(tracks, sortOrder, 'fr')).toEqual(
    expectedIndices.map((index) => tracks[index]),
  );
});

test('sortTracks leaves its input unchanged', () => {
  const input = [...tracks];
  sortTracks(input, 'name', 'fr');
  expect(input).toEqual(tracks);
});
