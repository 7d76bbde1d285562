import {
  createPoint,
  createProfilePoints,
  createRandomWalk,
  prepareSyntheticTrack,
} from '@test/tracks/syntheticTracks';

import {
  getAverageGradePercent,
  getElevationSamples,
  getTrackInterval,
  getTrackPosition,
} from './trackQueries';

const prepareHill = () =>
  prepareSyntheticTrack(
    createProfilePoints([
      [0, 100],
      [1000, 200],
      [2000, 150],
    ]),
  );

const prepareTrackWithGap = () =>
  prepareSyntheticTrack([
    createProfilePoints([
      [0, 100],
      [1000, 100],
    ]),
    createProfilePoints([
      [5000, 900],
      [6000, 900],
    ]),
  ]);

const prepareTrackWithoutElevation = () =>
  prepareSyntheticTrack([createPoint(0, 0), createPoint(0, 1000)]);

const prepareTrackWithPartialElevation = () =>
  prepareSyntheticTrack(
    [undefined, 100, undefined, 140, undefined].map((eleM, index) =>
      createPoint(0, index * 100, eleM),
    ),
  );

describe('getTrackPosition', () => {
  test('interpolates between points', async () => {
    expect(getTrackPosition(await prepareHill(), 505)).toEqual({
      lat: expect.closeTo(createPoint(0, 505).lat, 7),
      lon: expect.closeTo(createPoint(0, 505).lon, 7),
      distanceM: 505,
      eleM: expect.closeTo(150.5),
      gradePercent: expect.closeTo(10),
    });
  });

  test('clamps to the ends', async () => {
    const track = await prepareHill();
    expect(getTrackPosition(track, -50)).toMatchObject({
      distanceM: 0,
      eleM: 100,
      gradePercent: expect.closeTo(10),
    });
    expect(getTrackPosition(track, 9000)).toMatchObject({
      distanceM: track.distanceM,
      eleM: 150,
      gradePercent: expect.closeTo(-5),
    });
  });

  test('never lies inside a gap', async () => {
    const track = await prepareTrackWithGap();
    expect(getTrackPosition(track, 999.9).lat).toBeCloseTo(createPoint(0, 1000).lat, 5);
    expect(getTrackPosition(track, 1000.1).lat).toBeCloseTo(createPoint(0, 5000).lat, 5);
  });

  test('takes the short way across the antimeridian', async () => {
    const track = await prepareSyntheticTrack([
      { lat: 5, lon: 179.9 },
      { lat: 5, lon: -179.9 },
    ]);
    expect(getTrackPosition(track, track.distanceM * 0.75).lon).toBeCloseTo(-179.95);
  });

  test('interpolates a missing elevation between two known ones', async () => {
    expect(getTrackPosition(await prepareTrackWithPartialElevation(), 200).eleM).toBeCloseTo(120);
  });

  test('has no elevation or grade before the first known elevation', async () => {
    const position = getTrackPosition(await prepareTrackWithPartialElevation(), 50);
    expect(position).toMatchObject({ eleM: null, gradePercent: null });
  });
});

describe('getTrackInterval', () => {
  test('places the gain on the ascent', async () => {
    const track = await prepareHill();
    expect(Math.abs(getTrackInterval(track, 200, 700).gainM! - 50)).toBeLessThanOrEqual(3);
    expect(getTrackInterval(track, 1100, 2000).gainM).toBe(0);
  });

  test('times the ascent at the pace of its grade', async () => {
    expect(getTrackInterval(await prepareHill(), 200, 700).durationS / 60).toBeCloseTo(10, 1);
  });

  test('is empty when the end precedes the start', async () => {
    const interval = getTrackInterval(await prepareHill(), 700, 200);
    expect(interval).toEqual({ distanceM: 0, gainM: 0, durationS: 0 });
  });

  test('has a null gain without elevation', async () => {
    expect(getTrackInterval(await prepareTrackWithoutElevation(), 0, 500).gainM).toBeNull();
  });
});

describe('getAverageGradePercent', () => {
  test('is the net rise over the distance', async () => {
    expect(getAverageGradePercent(await prepareHill(), 500, 1500)).toBeCloseTo(2.5);
  });

  test('ignores the step across a gap', async () => {
    expect(getAverageGradePercent(await prepareTrackWithGap(), 500, 1500)).toBeCloseTo(0);
  });

  test('is null without elevation', async () => {
    expect(getAverageGradePercent(await prepareTrackWithoutElevation(), 0, 500)).toBeNull();
  });

  test('is null for an empty interval', async () => {
    expect(getAverageGradePercent(await prepareHill(), 510, 510)).toBeNull();
  });
});

describe('getElevationSamples', () => {
  test.each([1, 7, 400])('keeps one-point peaks with %d buckets', async (bucketCount) => {
    const points = createRandomWalk(5000);
    points[1234]!.eleM = 4000;
    points[4995]!.eleM = 10;
    const track = await prepareSyntheticTrack(points);
    const samples = getElevationSamples(track, 0, track.distanceM, bucketCount);
    expect(samples.map(({ eleM }) => eleM)).toEqual(expect.arrayContaining([4000, 10]));
    expect(samples.length).toBeLessThanOrEqual(2 * bucketCount + 2);
  });

  test('runs in order from the start to the end of the interval', async () => {
    const samples = getElevationSamples(await prepareHill(), 255, 1505, 10);
    const distancesM = samples.map(({ distanceM }) => distanceM);
    expect(distancesM).toEqual([...distancesM].sort((first, second) => first - second));
    expect(samples[0]).toEqual({ distanceM: 255, eleM: expect.closeTo(125.5) });
    expect(samples.at(-1)).toEqual({ distanceM: 1505, eleM: expect.closeTo(174.75) });
  });

  test('extends the nearest elevation to an end that has none', async () => {
    const track = await prepareTrackWithPartialElevation();
    const samples = getElevationSamples(track, 0, track.distanceM, 10);
    expect(samples[0]).toEqual({ distanceM: 0, eleM: 100 });
    expect(samples.at(-1)).toEqual({ distanceM: track.distanceM, eleM: 140 });
  });

  test('is empty without elevation', async () => {
    expect(getElevationSamples(await prepareTrackWithoutElevation(), 0, 1000, 10)).toEqual([]);
  });
});
