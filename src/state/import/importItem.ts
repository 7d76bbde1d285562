import type { TrackFileErrorCode } from '@core/parsing/trackFileError';
import type { SourceType, TrackStatistics } from '@core/track/track';

type ImportErrorCode =
  | TrackFileErrorCode
  // The content could not be obtained or kept.
  | 'unreadable'
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'httpStatus'
  | 'saveFailed';

/** One track or route of a file that holds several. */
export interface PreviewPart {
  kind: 'track' | 'route';
  name: string;
  statistics: TrackStatistics;
  /** Whether the default import includes it. */
  isInDefault: boolean;
  /** The library track that has the same points, if any. */
  duplicateTrackId: string | null;
}

export interface ImportPreview {
  /** Name, statistics and duplicate of the default import. */
  name: string;
  statistics: TrackStatistics;
  duplicateTrackId: string | null;
  waypointCount: number;
  isTruncated: boolean;
  /** Empty when the file holds one track or route. */
  parts: PreviewPart[];
}

export type ImportSelection =
  { kind: 'default'; name: string } | { kind: 'parts'; partIndices: number[] };

export type ImportStage =
  | { status: 'queued' }
  /** `progress` is from 0 to 1, or null while downloading a body of unknown length. */
  | { status: 'running'; step: 'downloading' | 'reading' | 'saving'; progress: number | null }
  /** A failed save returns here with `hasSaveFailed`, so that the user can try again. */
  | { status: 'preview'; preview: ImportPreview; hasSaveFailed: boolean }
  | { status: 'saved'; trackIds: string[]; isTruncated: boolean }
  | { status: 'duplicate'; trackId: string }
  | { status: 'failed'; errorCode: ImportErrorCode; httpStatus?: number };

export type ImportFailure = Extract<ImportStage, { status: 'failed' }>;

export interface ImportItem {
  id: string;
  sourceType: SourceType;
  fileName: string | null;
  stage: ImportStage;
}
