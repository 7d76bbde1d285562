// Usage: npm run --silent inspect-track -- FILE...
// Prints one JSON line per file. The exit status is 1 when any file is refused.
import { TrackFileError } from '@core/parsing/trackFileError';

import { readTrackFileFromDisk } from './readTrackFileFromDisk';

async function inspectFile(filePath: string): Promise<object> {
  const { draft, parts, isTruncated } = await readTrackFileFromDisk(filePath);
  const { pointCount, distanceM, gainM, lossM, minEleM, maxEleM, isLoop } = draft.statistics;
  return {
    filePath,
    name: draft.name,
    pointCount,
    segmentCount: draft.content.geometry.segmentStartIndices.length,
    waypointCount: draft.content.waypoints.length,
    distanceM,
    gainM,
    lossM,
    minEleM,
    maxEleM,
    isLoop,
    isTruncated,
    partCount: Math.max(1, parts.length),
  };
}

async function inspectFiles(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run --silent inspect-track -- FILE...');
    process.exitCode = 2;
  }
  for (const filePath of filePaths) {
    try {
      console.log(JSON.stringify(await inspectFile(filePath)));
    } catch (error) {
      const isRefusal = error instanceof TrackFileError;
      if (!isRefusal) console.error(String(error));
      console.log(JSON.stringify({ filePath, errorCode: isRefusal ? error.code : 'unreadable' }));
      process.exitCode = 1;
    }
  }
}

void inspectFiles(process.argv.slice(2));
