import { createFollowSession, type FollowSession } from '@core/follow/followSession';

import { getFollowStatus, type FollowStatus } from './followStatus';
import type { PositionProblem } from './locationProblems';

const ON_TRACK_SESSION: FollowSession = {
  ...createFollowSession('track', false, 0),
  followPhase: 'following',
  lastFix: { lat: 45, lon: 6, speedMps: 1, accuracyM: 5, timestamp: 0 },
};

test.each<[Partial<FollowSession>, PositionProblem | null, FollowStatus]>([
  [{}, null, 'onTrack'],
  [{}, 'gpsWeak', 'onTrack'],
  [{}, 'gpsLost', 'noGps'],
  [{}, 'approximate', 'noGps'],
  [{}, 'gpsWaiting', 'waiting'],
  [{}, 'locationNeeded', 'locationNeeded'],
  [{ lastFix: null }, null, 'waiting'],
  [{ followPhase: 'approaching' }, null, 'approaching'],
  [{ offTrackFixCount: 1 }, null, 'nearTrack'],
  [{ offTrack: true }, null, 'offTrack'],
])('a session with %j and the problem %s has the status %s', (changes, problem, expectedStatus) => {
  expect(getFollowStatus({ ...ON_TRACK_SESSION, ...changes }, problem)).toBe(expectedStatus);
});
