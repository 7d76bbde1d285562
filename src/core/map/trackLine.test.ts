import { createPoint, prepareSyntheticTrack } from '@test/tracks/syntheticTracks';
import { createPolyline, createSwitchbacks } from '@test/tracks/trackShapes';

import {
  buildSectionRemainderSource,
  buildTrackSource,
  getNextSectionIndex,
  splitLineIntoSections,
} from './trackLine';

async function splitSwitchbacks(legCount: number) {
  const track = await prepareSyntheticTrack(
    createPolyline(createSwitchbacks(legCount, 500, 100), 100),
  );
  return { track, sections: splitLineIntoSections(track) };
}

test('covers the line with sections that share their ends', async () => {
  const { track, sections } = await splitSwitchbacks(10);

  expect(sections.length).toBeGreaterThan(1);
  expect([0, ...sections.map(({ endM }) => endM)]).toEqual([
    ...sections.map(({ startM }) => startM),
    track.distanceM,
  ]);
});

test('bounds the number of sections on a 1,200 km track', async () => {
  const { sections } = await splitSwitchbacks(2000);

  expect(sections.length).toBeLessThanOrEqual(401);
});

test('draws no line across a gap', async () => {
  const segments = [
    [createPoint(0, 0), createPoint(0, 300)],
    [createPoint(0, 900), createPoint(0, 1200)],
  ];
  const track = await prepareSyntheticTrack(segments);

  const { features } = buildTrackSource(track, splitLineIntoSections(track));

  expect(features).toMatchObject(
    segments.map((points, sectionIndex) => ({
      properties: { sectionIndex },
      geometry: { coordinates: points.map(({ lat, lon }) => [lon, lat]) },
    })),
  );
});

test('keeps longitudes continuous across the antimeridian', async () => {
  const track = await prepareSyntheticTrack([
    { lat: 0, lon: 179.75 },
    { lat: 0, lon: -179.75 },
  ]);

  expect(buildTrackSource(track, splitLineIntoSections(track)).features[0]?.geometry).toEqual({
    type: 'LineString',
    coordinates: [
      [179.75, 0],
      [180.25, 0],
    ],
  });
});

test('counts a section as ahead until it is entered', async () => {
  const { track, sections } = await splitSwitchbacks(10);

  expect(
    [0, 1, track.distanceM].map((progressM) => getNextSectionIndex(sections, progressM)),
  ).toEqual([0, 1, sections.length]);
});

test('draws the remainder from the progress to the end of its section', async () => {
  const track = await prepareSyntheticTrack([createPoint(0, 0), createPoint(0, 800)]);

  const { features } = buildSectionRemainderSource(track, splitLineIntoSections(track), 200);

  expect(features).toMatchObject([
    {
      geometry: {
        coordinates: [createPoint(0, 200), createPoint(0, 800)].map(({ lat, lon }) => [
          expect.closeTo(lon, 7),
          expect.closeTo(lat, 7),
        ]),
      },
    },
  ]);
});

test('has no remainder at the end of the track', async () => {
  const { track, sections } = await splitSwitchbacks(10);

  expect(buildSectionRemainderSource(track, sections, track.distanceM).features).toEqual([]);
});
