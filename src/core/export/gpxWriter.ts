import type { Checkpoint } from '@core/scheduling/checkpoint';
import type { TrackContent, TrackGeometry, Waypoint } from '@core/track/track';
import { getSegmentRanges } from '@core/track/trackGeometry';

const HEADER =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Senda" xmlns="http://www.topografix.com/GPX/1/1">\n';
const ELEMENTS_PER_CHUNK = 1024;
// The precision of stored points.
const DEGREE_DECIMALS = 6;
const ELEVATION_DECIMALS = 1;

// XML 1.0 cannot hold control characters or unpaired surrogates, even as references.
const ILLEGAL_CHARACTERS = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function formatTextElement(elementName: string, text: string): string {
  if (text === '') return '';
  const escapedText = text
    .replace(ILLEGAL_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
  return `<${elementName}>${escapedText}</${elementName}>`;
}

function formatPosition(lat: number, lon: number): string {
  return `lat="${lat.toFixed(DEGREE_DECIMALS)}" lon="${lon.toFixed(DEGREE_DECIMALS)}"`;
}

function formatElevation(elevationM: number): string {
  return Number.isNaN(elevationM) ? '' : `<ele>${elevationM.toFixed(ELEVATION_DECIMALS)}</ele>`;
}

function formatTime(timeMs: number): string {
  if (Number.isNaN(timeMs)) return '';
  return `<time>${new Date(timeMs).toISOString().replace('.000Z', 'Z')}</time>`;
}

function formatWaypoint({ lat, lon, eleM, name, symbol }: Waypoint): string {
  const children =
    formatElevation(eleM ?? NaN) +
    formatTextElement('name', name) +
    formatTextElement('sym', symbol);
  return `<wpt ${formatPosition(lat, lon)}>${children}</wpt>\n`;
}

function formatPoint({ lats, lons, elevationsM, timesMs }: TrackGeometry, index: number): string {
  const position = formatPosition(lats[index]!, lons[index]!);
  const children = formatElevation(elevationsM[index]!) + formatTime(timesMs[index]!);
  return children === '' ? `<trkpt ${position}/>\n` : `<trkpt ${position}>${children}</trkpt>\n`;
}

function* formatElements(name: string, { geometry, waypoints }: TrackContent): Generator<string> {
  yield HEADER;
  for (const waypoint of waypoints) yield formatWaypoint(waypoint);
  yield `<trk>${formatTextElement('name', name)}\n`;
  for (const { start, end } of getSegmentRanges(geometry)) {
    yield '<trkseg>\n';
    for (let index = start; index < end; index++) yield formatPoint(geometry, index);
    yield '</trkseg>\n';
  }
  yield '</trk>\n</gpx>\n';
}

/** Yields a GPX 1.1 document in chunks, so that a long track is never one string. */
export async function* writeGpx(
  name: string,
  content: TrackContent,
  checkpoint: Checkpoint,
): AsyncGenerator<string> {
  let elements: string[] = [];
  for (const element of formatElements(name, content)) {
    if (elements.length === ELEMENTS_PER_CHUNK) {
      yield elements.join('');
      elements = [];
      await checkpoint();
    }
    elements.push(element);
  }
  yield elements.join('');
}
