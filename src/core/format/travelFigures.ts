import type { TrackSummary } from '@core/track/track';

/** Returns the figures of a track that depend on its direction and profile. */
export function getTravelFigures(summary: TrackSummary) {
  const durationsS = summary.estimatedDurationsS[summary.profile];
  return summary.isReversed
    ? { gainM: summary.lossM, lossM: summary.gainM, durationS: durationsS.reversed }
    : { gainM: summary.gainM, lossM: summary.lossM, durationS: durationsS.forward };
}
