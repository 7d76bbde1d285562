import { readTrackFile, type ReadOptions, type TrackFile } from '@core/parsing/readTrackFile';
import { TrackFileError } from '@core/parsing/trackFileError';

import { immediateCheckpoint } from '@test/tracks/syntheticTracks';

export function createGpx(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1">${content}</gpx>`;
}

/** Returns points that go north from `startLat` in steps of 0.001 degrees, which is 111 m. */
export function createPointElements(pointCount: number, startLat = 45, name = 'trkpt'): string {
  return Array.from(
    { length: pointCount },
    (_, index) => `<${name} lat="${(startLat + index / 1000).toFixed(4)}" lon="6"/>`,
  ).join('');
}

export function createTrackElement(name: string, ...segments: string[]): string {
  const segmentElements = segments.map((points) => `<trkseg>${points}</trkseg>`).join('');
  return `<trk><name>${name}</name>${segmentElements}</trk>`;
}

export function createSingleTrackGpx(name: string, pointCount = 3, startLat = 45): string {
  return createGpx(createTrackElement(name, createPointElements(pointCount, startLat)));
}

export function readContent(
  content: string | Uint8Array,
  options: Partial<ReadOptions> = {},
): Promise<TrackFile> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return readTrackFile(bytes, {
    fileName: null,
    defaultName: 'Imported track',
    checkpoint: immediateCheckpoint,
    ...options,
  });
}

/** Resolves to the file or to the code of its refusal. Any other error rejects. */
export async function readOutcome(...parameters: Parameters<typeof readContent>) {
  try {
    return await readContent(...parameters);
  } catch (error) {
    if (error instanceof TrackFileError) return error.code;
    throw error;
  }
}
