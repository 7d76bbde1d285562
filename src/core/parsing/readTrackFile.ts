import type { Checkpoint } from '@core/scheduling/checkpoint';
import type { TrackDraft, Waypoint } from '@core/track/track';
import { computeTrackStatistics } from '@core/track/trackStatistics';

import { parseName } from './fieldValues';
import { createNameDeduplicator } from './nameDeduplicator';
import { parseDocument, type ParseOptions } from './parseDocument';
import { assembleGeometry } from './segments';
import { countPoints, type DocumentPart, type TrackDocument } from './trackDocument';
import { TrackFileError, type TrackFileErrorCode } from './trackFileError';

interface TrackFilePart {
  kind: DocumentPart['kind'];
  isInDefault: boolean;
  /** Has no waypoints; `distributeWaypoints` adds them once the parts to save are known. */
  draft: TrackDraft;
}

export interface TrackFile {
  /** The default import, with all the waypoints. */
  draft: TrackDraft;
  /** Empty when the file holds one track or route. Their names are distinct. */
  parts: TrackFilePart[];
  isTruncated: boolean;
}

export interface ReadOptions extends ParseOptions {
  fileName: string | null;
  /** Used when neither the content nor `fileName` gives a name. */
  defaultName: string;
}

const MIN_POINT_COUNT = 2;
const FILE_EXTENSION = /\.[a-z][a-z\d]{0,3}$/i;

function hasEnoughPoints(parts: DocumentPart[]): boolean {
  return parts.reduce((count, part) => count + countPoints(part.segments), 0) >= MIN_POINT_COUNT;
}

function getRejectionCode(document: TrackDocument): TrackFileErrorCode {
  if (document.isTruncated) return 'cutShort';
  if (document.points.count > 0) return 'tooFewPoints';
  if (document.skippedPointCount > 0) return 'noPositions';
  if (document.waypoints.length > 0) return 'onlyWaypoints';
  // An indoor workout may have laps and no points at all.
  const isWorkout = document.sourceFormat === 'tcx' && document.parts[0]?.kind === 'track';
  return isWorkout ? 'noPositions' : 'tooFewPoints';
}

/** Planners write one trip as both a track and a route, so the two kinds are never added up. */
function selectDefaultParts(document: TrackDocument): DocumentPart[] {
  for (const kind of ['track', 'route']) {
    const parts = document.parts.filter((part) => part.kind === kind);
    if (hasEnoughPoints(parts)) return parts;
  }
  throw new TrackFileError(getRejectionCode(document));
}

function findPartName(parts: DocumentPart[]): string {
  return parseName(parts.find(({ name }) => name !== '' && parseName(name) !== '')?.name ?? '');
}

function chooseName(document: TrackDocument, parts: DocumentPart[], options: ReadOptions): string {
  const partName = findPartName(parts);
  const metadataName = parseName(document.name);
  return (
    (parts.length > 1 ? metadataName || partName : partName || metadataName) ||
    findPartName(document.parts) ||
    parseName(options.fileName?.replace(FILE_EXTENSION, '') ?? '') ||
    options.defaultName
  );
}

async function createDraft(
  document: TrackDocument,
  parts: DocumentPart[],
  { name, waypoints }: { name: string; waypoints: Waypoint[] },
  checkpoint: Checkpoint,
): Promise<TrackDraft> {
  const segments = parts.flatMap((part) => part.segments);
  const geometry = await assembleGeometry(document.points, segments, checkpoint);
  const statistics = await computeTrackStatistics(geometry, checkpoint);
  return {
    name,
    sourceFormat: document.sourceFormat,
    content: { geometry, waypoints },
    statistics,
  };
}

/** Reads a GPX or TCX file. Rejects with `TrackFileError` when it holds no usable track. */
export async function readTrackFile(bytes: Uint8Array, options: ReadOptions): Promise<TrackFile> {
  const { checkpoint } = options;
  const document = await parseDocument(bytes, options);
  const { waypoints, isTruncated } = document;
  const defaultParts = selectDefaultParts(document);
  const name = chooseName(document, defaultParts, options);
  const draft = await createDraft(document, defaultParts, { name, waypoints }, checkpoint);

  const usableParts = document.parts.filter((part) => hasEnoughPoints([part]));
  const defaultKind = defaultParts[0]!.kind;
  const hasChoice = usableParts.length > 1 || usableParts.some(({ kind }) => kind !== defaultKind);
  if (!hasChoice) return { draft, parts: [], isTruncated };

  const getDistinctName = createNameDeduplicator();
  const parts: TrackFilePart[] = [];
  for (const part of usableParts) {
    const details = { name: getDistinctName(parseName(part.name) || name), waypoints: [] };
    parts.push({
      kind: part.kind,
      isInDefault: part.kind === defaultKind,
      draft: await createDraft(document, [part], details, checkpoint),
    });
  }
  return { draft, parts, isTruncated };
}
