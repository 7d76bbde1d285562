import type { PreparedTrack } from '@core/track/preparedTrack';
import { findNearestMatch } from '@core/track/spatialIndex';

import { updateApproach } from './approach';
import { updateArrival } from './arrival';
import type { Fix } from './fix';
import type { FollowSession } from './followSession';
import { findGapExit, getGuidance } from './guidance';
import { getOffTrackLimitM, updateOffTrackAlert, type FollowUpdate } from './offTrackAlert';
import { matchProgress } from './progressMatching';
import { updateReverseOffer } from './reverseOffer';

/** Applies one fix to `session`. Time comes only from the timestamps of the fixes. */
export function updateFollowSession(
  session: FollowSession,
  fix: Fix,
  track: PreparedTrack,
  { thresholdM }: { thresholdM: number },
): FollowUpdate {
  const nearest = findNearestMatch(track.spatialIndex, fix);
  const { deviationM } = nearest;
  const isOnTrack = deviationM <= getOffTrackLimitM(thresholdM, fix);

  let updated = updateApproach(session, fix, deviationM, thresholdM);
  if (isOnTrack && updated.followPhase !== 'approaching') {
    updated = updateArrival(updateProgress(updated, fix, deviationM, track), fix, track);
  }

  const gapExit =
    deviationM > thresholdM
      ? findGapExit(track.geometry, fix, [updated.progressM, nearest.distanceM])
      : null;
  const guidance = getGuidance(fix, nearest, gapExit);
  updated = { ...updated, lastFix: fix, lastFixAt: fix.timestamp, deviationM, guidance };
  return updateOffTrackAlert(updated, fix, deviationM, thresholdM);
}

function updateProgress(
  session: FollowSession,
  fix: Fix,
  deviationM: number,
  track: PreparedTrack,
): FollowSession {
  const { progressM, hypotheses, advanceM } = matchProgress(session, fix, deviationM, track);
  return {
    ...updateReverseOffer(session, advanceM),
    progressM,
    progressHypotheses: hypotheses,
    coveredM: Math.max(0, session.coveredM + advanceM),
  };
}
