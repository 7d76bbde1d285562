import type { TrackStatistics, TrackSummary } from './track';

/** Returns the figures of a track that depend on its direction and profile. */
export function getTravelFigures(
  summary: Pick<TrackSummary, 'profile' | 'isReversed'> & TrackStatistics,
) {
  const durationsS = summary.estimatedDurationsS[summary.profile];
  return summary.isReversed
    ? { gainM: summary.lossM, lossM: summary.gainM, durationS: durationsS.reversed }
    : { gainM: summary.gainM, lossM: summary.lossM, durationS: durationsS.forward };
}
