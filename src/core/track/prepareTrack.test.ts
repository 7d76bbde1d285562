import * as fc from 'fast-check';

import {
  createPoint,
  createProfilePoints,
  createRandomWalk,
  createSyntheticDraft,
  prepareSyntheticTrack,
} from '@test/tracks/syntheticTracks';

import { getElevationSamples, getTrackInterval, getTrackPosition } from './trackQueries';

describe('reversal', () => {
  test('turns the loss into the gain exactly', async () => {
    const points = createRandomWalk(3000);
    const { statistics } = await createSyntheticDraft(points);
    const track = await prepareSyntheticTrack(points, { isReversed: true });
    expect(getTrackInterval(track, 0, track.distanceM).gainM).toBe(statistics.lossM);
  });

  test('mirrors the points and the gaps', async () => {
    const segments = [
      [createPoint(0, 0, 1), createPoint(0, 100, 2), createPoint(0, 200, 3)],
      [createPoint(0, 1000, 4), createPoint(0, 1050, 5)],
    ];
    const { geometry } = await prepareSyntheticTrack(segments, { isReversed: true });
    expect([...geometry.elevationsM]).toEqual([5, 4, 3, 2, 1]);
    expect([...geometry.cumDistM].map(Math.round)).toEqual([0, 50, 50, 150, 250]);
    expect(geometry.segmentStartIndices).toEqual([0, 2]);
  });
});

describe('climbs', () => {
  async function getClimbs(nodes: [number, number][], isReversed = false) {
    return (await prepareSyntheticTrack(createProfilePoints(nodes), { isReversed })).climbs;
  }

  test('a steady ascent is one climb', async () => {
    expect(
      await getClimbs([
        [0, 100],
        [2000, 300],
      ]),
    ).toEqual([
      {
        startM: 0,
        endM: expect.closeTo(2000),
        gainM: expect.closeTo(200),
        averageGradePercent: expect.closeTo(10),
      },
    ]);
  });

  test('a descent is a climb in reverse', async () => {
    expect(
      await getClimbs(
        [
          [0, 300],
          [2000, 100],
        ],
        true,
      ),
    ).toHaveLength(1);
  });

  test('a small dip does not split a climb', async () => {
    expect(
      await getClimbs([
        [0, 0],
        [2000, 200],
        [2300, 180],
        [4000, 400],
      ]),
    ).toHaveLength(1);
  });

  test('a long descent splits a climb', async () => {
    expect(
      await getClimbs([
        [0, 0],
        [2000, 200],
        [3000, 100],
        [5000, 400],
      ]),
    ).toHaveLength(2);
  });

  test('a long false flat is not part of the climb after it', async () => {
    const [climb] = await getClimbs([
      [0, 0],
      [20_000, 200],
      [21_000, 300],
    ]);
    expect(climb!.startM).toBeGreaterThan(19_900);
  });

  test.each([
    ['short', 250, 60],
    ['low', 400, 25],
    ['gentle', 4000, 100],
  ])('an ascent that is too %s is not a climb', async (_, lengthM, riseM) => {
    expect(
      await getClimbs([
        [0, 0],
        [lengthM, riseM],
      ]),
    ).toEqual([]);
  });

  test('a gap splits a climb', async () => {
    const { climbs } = await prepareSyntheticTrack([
      createProfilePoints([
        [0, 0],
        [1000, 100],
      ]),
      createProfilePoints([
        [2000, 500],
        [3000, 600],
      ]),
    ]);
    expect(climbs.map(({ gainM }) => gainM)).toEqual([100, 100]);
  });
});

describe('steepest grade', () => {
  test('is the largest slope in either direction', async () => {
    const points = createProfilePoints([
      [0, 200],
      [1000, 300],
      [1500, 150],
      [2000, 150],
    ]);
    expect((await prepareSyntheticTrack(points)).steepestGradePercent).toBeCloseTo(30);
  });

  test('is not set by one wrong elevation', async () => {
    const points = createProfilePoints(
      [
        [0, 100],
        [495, 100],
        [500, 130],
        [505, 100],
        [1000, 100],
      ],
      5,
    );
    expect((await prepareSyntheticTrack(points)).steepestGradePercent).toBeLessThan(2);
  });

  test('is null without elevation', async () => {
    const track = await prepareSyntheticTrack([createPoint(0, 0), createPoint(0, 1000)]);
    expect(track.steepestGradePercent).toBeNull();
  });
});

describe('waypoint passes', () => {
  const outAndBack = createProfilePoints([
    [0, 0],
    [2000, 0],
    [0, 0],
  ]);

  test('an out-and-back passes each waypoint twice, in track order', async () => {
    const waypoints = [
      { ...createPoint(20, 1500), name: 'Bridge' },
      { ...createPoint(20, 500), name: 'Spring' },
    ];
    const { waypointPasses } = await prepareSyntheticTrack(outAndBack, { waypoints });
    expect(waypointPasses.map((pass) => [pass.waypoint.name, Math.round(pass.distanceM)])).toEqual([
      ['Spring', 500],
      ['Bridge', 1500],
      ['Bridge', 2500],
      ['Spring', 3500],
    ]);
  });

  test('a switchback above a hut is not a pass', async () => {
    const switchbacks = [
      createPoint(0, 0),
      createPoint(1000, 0),
      createPoint(1000, 100),
      createPoint(0, 100),
    ];
    const waypoints = [{ ...createPoint(500, 0), name: 'Hut' }];
    const { waypointPasses } = await prepareSyntheticTrack(switchbacks, { waypoints });
    expect(waypointPasses).toMatchObject([{ distanceM: expect.closeTo(500, 0) }]);
  });

  test.each([
    ['Lodge', 2],
    ['Campground', 2],
    ['Summit', 0],
  ])('a %s 150 m from the track has %d passes', async (symbol, passCount) => {
    const waypoints = [{ ...createPoint(150, 1000), symbol }];
    const { waypointPasses } = await prepareSyntheticTrack(outAndBack, { waypoints });
    expect(waypointPasses).toHaveLength(passCount);
  });
});

test('any mix of duplicates, gaps and missing elevations gives finite, consistent values', async () => {
  const point = fc
    .tuple(
      fc.constantFrom(0, 0, 5, 40, 900),
      fc.constantFrom(0, 0, 300),
      fc.constantFrom(undefined, 100, 104, 250),
    )
    .map((values) => createPoint(...values));
  const segments = fc.array(fc.array(point, { minLength: 2 }), { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(segments, fc.boolean(), async (points, isReversed) => {
    const track = await prepareSyntheticTrack(points, { isReversed });
    const middleM = track.distanceM / 2;
    const first = getTrackInterval(track, 0, middleM);
    const second = getTrackInterval(track, middleM, track.distanceM);
    expect(first.durationS + second.durationS).toBeCloseTo(track.durationS);
    const values = [
      first,
      second,
      ...[0, middleM, track.distanceM].map((distanceM) => getTrackPosition(track, distanceM)),
      ...getElevationSamples(track, 0, track.distanceM, 4),
      ...track.climbs,
    ].flatMap((result) => Object.values(result));
    expect(values.filter((value) => value !== null && !Number.isFinite(value))).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
