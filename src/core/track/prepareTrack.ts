import type { Checkpoint } from '@core/scheduling/checkpoint';

import { findClimbs } from './climbs';
import { computeElevationGain } from './elevationGain';
import { buildElevationIndex } from './elevationIndex';
import { collectElevationRuns } from './elevationRuns';
import type { PreparedTrack } from './preparedTrack';
import { simplifyLine } from './simplifiedLine';
import { buildSmoothedProfile, findSteepestGradePercent } from './smoothedProfile';
import { buildSpatialIndex } from './spatialIndex';
import { estimateDurations } from './timeEstimates';
import type { TrackContent, TrackStatistics, TrackSummary } from './track';
import { getTotalDistanceM, reverseGeometry, scaleGeometryDistance } from './trackGeometry';
import { getTravelFigures } from './travelFigures';
import { findWaypointPasses } from './waypointPasses';

/**
 * Orients a track and builds what drawing and following need. The totals come from `summary`,
 * which was computed before the points were rounded for storage, so every screen agrees.
 */
export async function prepareTrack(
  summary: Pick<TrackSummary, 'id' | 'profile' | 'isReversed'> & TrackStatistics,
  content: TrackContent,
  checkpoint: Checkpoint,
): Promise<PreparedTrack> {
  const { id, profile, isReversed } = summary;
  const { gainM, durationS } = getTravelFigures(summary);
  const orientedGeometry = isReversed
    ? await reverseGeometry(content.geometry, checkpoint)
    : content.geometry;
  const geometry = await scaleGeometryDistance(orientedGeometry, summary.distanceM, checkpoint);
  const distanceM = getTotalDistanceM(geometry);
  const elevationRuns = await collectElevationRuns(geometry, checkpoint);
  const smoothedProfile = await buildSmoothedProfile(elevationRuns, distanceM, checkpoint);
  const { cumulativeGainM } = await computeElevationGain(elevationRuns, checkpoint);
  const spatialIndex = await buildSpatialIndex(geometry, checkpoint);
  return {
    id,
    isReversed,
    profile,
    geometry,
    distanceM,
    isLoop: summary.isLoop,
    gainM,
    durationS,
    hasElevation: elevationRuns.length > 0,
    lineIndices: await simplifyLine(orientedGeometry, checkpoint),
    waypoints: content.waypoints,
    waypointPasses: await findWaypointPasses(content.waypoints, spatialIndex, checkpoint),
    climbs: await findClimbs(smoothedProfile, checkpoint),
    steepestGradePercent: await findSteepestGradePercent(smoothedProfile, checkpoint),
    spatialIndex,
    elevationIndex: await buildElevationIndex(geometry, checkpoint),
    smoothedProfile,
    cumulativeGainM,
    cumulativeDurationS: await estimateDurations(smoothedProfile, profile, 1, checkpoint),
  };
}
