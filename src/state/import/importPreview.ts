import { distributeWaypoints } from '@core/parsing/distributeWaypoints';
import type { TrackFile } from '@core/parsing/readTrackFile';
import type { Checkpoint } from '@core/scheduling/checkpoint';
import type { TrackDraft, TrackSummary } from '@core/track/track';
import { normalizeTrackName } from '@core/track/trackName';

import type { ImportPreview, ImportSelection } from './importItem';

export function findDuplicateId(draft: TrackDraft, tracks: TrackSummary[]): string | null {
  return tracks.find((track) => track.fingerprint === draft.statistics.fingerprint)?.id ?? null;
}

export function createPreview(file: TrackFile, tracks: TrackSummary[]): ImportPreview {
  return {
    name: file.draft.name,
    statistics: file.draft.statistics,
    duplicateTrackId: findDuplicateId(file.draft, tracks),
    waypointCount: file.draft.content.waypoints.length,
    isTruncated: file.isTruncated,
    parts: file.parts.map(({ kind, isInDefault, draft }) => ({
      kind,
      name: draft.name,
      statistics: draft.statistics,
      isInDefault,
      duplicateTrackId: findDuplicateId(draft, tracks),
    })),
  };
}

/** Returns the drafts that `selection` stands for, in the file's order. */
export async function selectDrafts(
  { draft, parts }: TrackFile,
  selection: ImportSelection,
  checkpoint: Checkpoint,
): Promise<TrackDraft[]> {
  if (selection.kind === 'default') {
    return [{ ...draft, name: normalizeTrackName(selection.name) || draft.name }];
  }
  const partIndices = new Set(selection.partIndices);
  const drafts = parts.filter((_part, index) => partIndices.has(index)).map((part) => part.draft);
  return distributeWaypoints(drafts, draft.content.waypoints, checkpoint);
}
