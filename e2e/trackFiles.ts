import { readFileSync } from 'node:fs';

export interface TrackFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const SAMPLE_GPX = readFileSync('assets/data/sample-hike.gpx', 'utf8');
const SAMPLE_POINTS = SAMPLE_GPX.match(/<trkpt.*<\/trkpt>/g) ?? [];
const SAMPLE_WAYPOINTS = (SAMPLE_GPX.match(/<wpt.*<\/wpt>/g) ?? []).join('');

export function createFile(name: string, content: string): TrackFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

function createTrack(name: string, points: string[]): string {
  return `<trk><name>${name}</name><trkseg>${points.join('')}</trkseg></trk>`;
}

function createGpxFile(fileName: string, content: string): TrackFile {
  return createFile(fileName, `<gpx version="1.1">${content}</gpx>`);
}

export function createSampleFile(name: string): TrackFile {
  return createGpxFile('loop.gpx', SAMPLE_WAYPOINTS + createTrack(name, SAMPLE_POINTS));
}

/** The sample's climb to Khangjim, and the same way down. */
export function createOutAndBackFile(): TrackFile {
  const climb = SAMPLE_POINTS.slice(0, 230);
  const points = [...climb, ...[...climb].reverse()];
  return createGpxFile('khangjim.gpx', SAMPLE_WAYPOINTS + createTrack('Khangjim and back', points));
}

export function createNoElevationFile(): TrackFile {
  const points = SAMPLE_POINTS.slice(300).map((point) => point.replace(/<ele>.*<\/ele>/, ''));
  return createGpxFile('descent.gpx', createTrack('Bridhim descent', points));
}

/** The sample in three stages, with a hut at the end of each. */
export function createTrekFile(): TrackFile {
  const stages = [
    SAMPLE_POINTS.slice(0, 170),
    SAMPLE_POINTS.slice(169, 330),
    SAMPLE_POINTS.slice(329, 500),
  ];
  const huts = stages.map((points, index) =>
    points
      .at(-1)!
      .replaceAll('trkpt', 'wpt')
      .replace('</wpt>', `<name>Hut ${index + 1}</name></wpt>`),
  );
  const tracks = stages.map((points, index) => createTrack(`Day ${index + 1}`, points));
  return createGpxFile(
    'trek.gpx',
    `<metadata><name>Three-day trek</name></metadata>${huts.join('')}${tracks.join('')}`,
  );
}

/** An invented, hilly line of about 550 km from the sample's start, with 11 water stops. */
export function createLongRideFile(pointCount = 6000): TrackFile {
  const getAttributes = (fraction: number) => {
    const lat = 28.166 - 2.6 * fraction + 0.12 * Math.sin(fraction * 30);
    const lon = 85.343 - 3.6 * fraction + 0.1 * Math.sin(fraction * 47);
    return `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;
  };
  const points = Array.from({ length: pointCount }, (_, index) => {
    const fraction = index / pointCount;
    const eleM =
      1450 - 600 * fraction + 520 * Math.sin(fraction * 41) + 130 * Math.sin(fraction * 290);
    const time = new Date(Date.UTC(2026, 4, 2) + fraction * 110_000_000).toISOString();
    return `<trkpt ${getAttributes(fraction)}><ele>${eleM.toFixed(1)}</ele><time>${time}</time></trkpt>`;
  });
  const stops = Array.from(
    { length: 11 },
    (_, index) =>
      `<wpt ${getAttributes((index + 1) / 12)}><name>Water stop ${index + 1}</name><sym>Water</sym></wpt>`,
  );
  return createGpxFile('ride.gpx', stops.join('') + createTrack('Long ride south', points));
}
