import type { PreparedTrack } from '@core/track/preparedTrack';
import { repeatStep, replaySteps, walkTrack } from '@test/tracks/followReplay';
import { createPoint, prepareSyntheticTrack } from '@test/tracks/syntheticTracks';
import { createPolyline, LINE, LOOP, OUT_AND_BACK } from '@test/tracks/trackShapes';

import { dismissReverseOffer, reverseFollowSession, type FollowSession } from './followSession';

let track: PreparedTrack;
let reversedTrack: PreparedTrack;

beforeAll(async () => {
  track = await prepareSyntheticTrack(createPolyline(LINE));
  reversedTrack = await prepareSyntheticTrack(createPolyline(LINE), { isReversed: true });
});

function walkLine(fromM: number, toM: number, session?: FollowSession): FollowSession {
  return replaySteps(track, walkTrack(track, fromM, toM), { session }).session;
}

describe('the reverse offer', () => {
  test('comes after 200 m backwards', () => {
    expect(walkLine(1000, 805).shouldOfferReverse).toBe(false);
    expect(walkLine(1000, 795).shouldOfferReverse).toBe(true);
  });

  test('is withdrawn when the user goes forwards again', () => {
    expect(walkLine(500, 610, walkLine(1000, 500)).shouldOfferReverse).toBe(false);
  });

  test('stays dismissed while the user continues backwards', () => {
    const session = dismissReverseOffer(walkLine(1000, 790));

    expect(walkLine(790, 0, session).shouldOfferReverse).toBe(false);
  });

  test('returns on a later turnaround', () => {
    const session = walkLine(790, 1500, dismissReverseOffer(walkLine(1000, 790)));

    expect(walkLine(1500, 1290, session).shouldOfferReverse).toBe(true);
  });

  test('comes on a loop walked backwards', async () => {
    const loop = await prepareSyntheticTrack(createPolyline(LOOP));

    expect(replaySteps(loop, walkTrack(loop, 4000, 3720)).session.shouldOfferReverse).toBe(true);
  });

  test('never comes on the return leg of an out-and-back', async () => {
    const outAndBack = await prepareSyntheticTrack(createPolyline(OUT_AND_BACK));

    const { updates } = replaySteps(outAndBack, walkTrack(outAndBack, 0, 4000));

    expect(updates.some(({ session }) => session.shouldOfferReverse)).toBe(false);
  });
});

describe('reverseFollowSession', () => {
  test('mirrors the progress and closes the offer', () => {
    const session = reverseFollowSession(walkLine(1000, 700), reversedTrack, 0);

    expect(session).toMatchObject({ isReversed: true, shouldOfferReverse: false });
    expect(session.progressM).toBeCloseTo(2300, 0);
  });

  test('starts a new trip after arrival', () => {
    expect(reverseFollowSession(walkLine(2000, 3000), reversedTrack, 99)).toMatchObject({
      followPhase: 'following',
      startedAt: 99,
      arrivedAt: null,
      progressM: 0,
    });
  });

  test('keeps alerting a user who is far off the track', () => {
    const farSteps = repeatStep(createPoint(2000, 500), 6);
    const lostSession = replaySteps(track, farSteps, { session: walkLine(0, 500) }).session;
    const session = reverseFollowSession(lostSession, reversedTrack, 0);

    expect(replaySteps(reversedTrack, farSteps, { session }).alertIndices).toHaveLength(1);
  });

  test('leaves the progress at 0 while approaching', () => {
    const { session } = replaySteps(track, [createPoint(2000, 500)]);

    expect(reverseFollowSession(session, reversedTrack, 0)).toMatchObject({
      followPhase: 'approaching',
      progressM: 0,
    });
  });
});
