import {
  createPoint,
  createProfilePoints,
  createRandomWalk,
  createSyntheticDraft,
  type SyntheticPoint,
} from '@test/tracks/syntheticTracks';

async function getStatistics(points: SyntheticPoint[] | SyntheticPoint[][]) {
  return (await createSyntheticDraft(points)).statistics;
}

function createElevationPoints(elevationsM: (number | undefined)[], eastM = 0) {
  return elevationsM.map((eleM, index) => createPoint(eastM, index * 10, eleM));
}

describe('distance', () => {
  test('is the haversine distance on a sphere of 6,371 km', async () => {
    const { distanceM } = await getStatistics([
      { lat: 10, lon: 5 },
      { lat: 11, lon: 5 },
    ]);
    expect(distanceM).toBeCloseTo(111_194.93, 2);
  });

  test('counts a gap apart from the distance', async () => {
    const statistics = await getStatistics([
      [createPoint(0, 0), createPoint(0, 100)],
      [createPoint(0, 600), createPoint(0, 800)],
    ]);
    expect(statistics.distanceM).toBeCloseTo(300);
    expect(statistics.gapDistanceM).toBeCloseTo(500);
  });

  test.each([
    [99.9, true],
    [100.1, false],
  ])('with ends %d m apart, isLoop is %s', async (northM, isLoop) => {
    const points = [createPoint(0, 0), createPoint(500, 500), createPoint(0, northM)];
    expect((await getStatistics(points)).isLoop).toBe(isLoop);
  });
});

describe('gain and loss', () => {
  test('use a centred average whose window is truncated at the ends', async () => {
    // The averages are 110, 115, 120, 130, 135 and 140.
    const statistics = await getStatistics(createElevationPoints([100, 110, 120, 130, 140, 150]));
    expect(statistics).toMatchObject({ gainM: 30, lossM: 0 });
  });

  test.each([
    [3, 3],
    [2.9, 0],
  ])('count a step of %d m as %d m', async (stepM, expectedM) => {
    const elevationsM = [...Array(5).fill(100.1), ...Array(5).fill(100.1 + stepM)];
    expect((await getStatistics(createElevationPoints(elevationsM))).gainM).toBeCloseTo(expectedM);
  });

  test('skip points without elevation', async () => {
    const elevationsM = [undefined, 150, 140, undefined, 130, 120, 110, undefined, 100];
    const statistics = await getStatistics(createElevationPoints(elevationsM));
    expect(statistics).toMatchObject({ gainM: 0, lossM: 30 });
  });

  test('do not cross a gap', async () => {
    const statistics = await getStatistics([
      createElevationPoints([100, 100, 100]),
      createElevationPoints([900, 900, 900], 5000),
    ]);
    expect(statistics).toMatchObject({ gainM: 0, lossM: 0 });
  });

  test('are null, like the extremes, when no point has an elevation', async () => {
    const statistics = await getStatistics([createPoint(0, 0), createPoint(0, 100)]);
    expect(statistics).toMatchObject({ gainM: null, lossM: null, minEleM: null, maxEleM: null });
  });
});

test('the minimum and maximum elevation are not smoothed', async () => {
  const statistics = await getStatistics(createElevationPoints([100, 100, 160, 100, 70, 100]));
  expect(statistics).toMatchObject({ minEleM: 70, maxEleM: 160 });
});

describe('bounds', () => {
  test.each([
    ['eastwards', 179.5, -179.5],
    ['westwards', -179.5, 179.5],
  ])('stay narrow when the track crosses the antimeridian %s', async (_, fromLon, toLon) => {
    const { bounds } = await getStatistics([
      { lat: -17, lon: fromLon },
      { lat: -16, lon: toLon },
    ]);
    expect(bounds).toEqual([179.5, -17, 180.5, -16]);
  });

  test('span one world for a track that circles it', async () => {
    const points = [10, 130, -110, 10, 130].map((lon) => ({ lat: 20, lon }));
    expect((await getStatistics(points)).bounds).toEqual([-180, 20, 180, 20]);
  });
});

describe('outline', () => {
  test('keeps the aspect ratio, is centred and has north at the top', async () => {
    const points = [createPoint(0, 0), createPoint(0, 1000), createPoint(500, 1000)];
    expect((await getStatistics(points)).outline).toEqual([[25, 100, 25, 0, 75, 0]]);
  });

  test('is continuous across the antimeridian', async () => {
    const points = [179.5, 179.9, -179.5].map((lon) => ({ lat: 5, lon }));
    expect((await getStatistics(points)).outline).toEqual([[0, 50, 100, 50]]);
  });

  test('has one polyline per segment', async () => {
    const { outline } = await getStatistics([
      [createPoint(0, 0), createPoint(0, 200)],
      [createPoint(0, 700), createPoint(0, 1000)],
    ]);
    expect(outline).toEqual([
      [50, 100, 50, 80],
      [50, 30, 50, 0],
    ]);
  });

  test.each([1, 500])('has at most 100 points for a track of %d segments', async (segmentCount) => {
    const points = createRandomWalk(10_000);
    const length = points.length / segmentCount;
    const segments = Array.from({ length: segmentCount }, (_, index) =>
      points.slice(index * length, (index + 1) * length),
    );
    const pointCount = (await getStatistics(segments)).outline.flat().length / 2;
    expect(pointCount).toBeGreaterThan(50);
    expect(pointCount).toBeLessThanOrEqual(100);
  });
});

describe('recording', () => {
  test('spans the first to the last known time', async () => {
    const startMs = Date.UTC(2026, 5, 1, 8);
    const statistics = await getStatistics([
      createPoint(0, 0),
      { ...createPoint(0, 10), timeMs: startMs },
      { ...createPoint(0, 20), timeMs: startMs + 90_000 },
    ]);
    expect(statistics.recordedAt).toBe('2026-06-01T08:00:00.000Z');
    expect(statistics.recordedDurationS).toBe(90);
  });

  test('is absent when every point has the same time', async () => {
    const points = createRandomWalk(5).map((point) => ({ ...point, timeMs: 1e12 }));
    expect(await getStatistics(points)).toMatchObject({
      recordedAt: null,
      recordedDurationS: null,
    });
  });
});

describe('fingerprint', () => {
  const points = createRandomWalk(500);
  const getFingerprint = async (input: SyntheticPoint[]) =>
    (await getStatistics(input)).fingerprint;

  test('ignores elevations, times and digits below the stored precision', async () => {
    const roundedPoints = points.map(({ lat, lon }) => ({
      lat: Number(lat.toFixed(6)),
      lon: Number(lon.toFixed(6)),
    }));
    expect(await getFingerprint(roundedPoints)).toBe(await getFingerprint(points));
  });

  test('changes when one point moves', async () => {
    const movedPoints = points.map((point, index) => (index === 250 ? createPoint(1, 1) : point));
    expect(await getFingerprint(movedPoints)).not.toBe(await getFingerprint(points));
  });

  test('changes with the direction', async () => {
    expect(await getFingerprint([...points].reverse())).not.toBe(await getFingerprint(points));
  });
});

describe('estimated duration', () => {
  async function getMinutesPerKm(riseM: number, stepM = 10) {
    const points = createProfilePoints(
      [
        [0, 1000],
        [1000, 1000 + riseM],
      ],
      stepM,
    );
    const { hiking, cycling } = (await getStatistics(points)).estimatedDurationsS;
    return {
      hiking: hiking.forward / 60,
      cycling: cycling.forward / 60,
      back: hiking.reversed / 60,
    };
  }

  test.each([
    [0, 14.27],
    [100, 20],
    [-100, 14.21],
    [500, 85],
    [-500, 45],
  ])('of a 1 km hike that rises %d m is %d minutes', async (riseM, expectedMinutes) => {
    expect((await getMinutesPerKm(riseM)).hiking).toBeCloseTo(expectedMinutes, 1);
  });

  test.each([
    [0, 3],
    [75, 8],
    [-40, 2],
    [-200, 1.5],
  ])('of a 1 km ride that rises %d m is %d minutes', async (riseM, expectedMinutes) => {
    expect((await getMinutesPerKm(riseM)).cycling).toBeCloseTo(expectedMinutes);
  });

  test('in reverse is that of the opposite slope', async () => {
    expect((await getMinutesPerKm(200)).back).toBeCloseTo((await getMinutesPerKm(-200)).hiking);
  });

  test('does not depend on the spacing of the points', async () => {
    const sparse = await getMinutesPerKm(150, 500);
    expect((await getMinutesPerKm(150, 1)).hiking).toBeCloseTo(sparse.hiking);
  });

  test('is not inflated by elevation noise', async () => {
    const elevationsM = Array.from({ length: 101 }, (_, index) => (index % 2 === 0 ? 100 : 104));
    const { estimatedDurationsS } = await getStatistics(createElevationPoints(elevationsM));
    expect(estimatedDurationsS.hiking.forward / 60).toBeCloseTo(14.27, 0);
  });

  test('assumes flat ground without elevation', async () => {
    const { estimatedDurationsS } = await getStatistics([createPoint(0, 0), createPoint(0, 1000)]);
    expect(estimatedDurationsS.hiking.forward / 60).toBeCloseTo(14.271);
  });
});

test('a zero-length track has finite statistics', async () => {
  const statistics = await getStatistics([createPoint(0, 0, 100), createPoint(0, 0, 100)]);
  expect(statistics).toMatchObject({
    distanceM: 0,
    gainM: 0,
    outline: [[50, 50, 50, 50]],
    estimatedDurationsS: { hiking: { forward: 0, reversed: 0 } },
  });
});
