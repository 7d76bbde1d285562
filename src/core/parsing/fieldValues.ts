import { normalizeTrackName } from '@core/track/trackName';

const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;
const TIME_ZONE_OFFSET = /:\d\d(\.\d+)?[+-]\d\d:?\d\d$/;
const CONTROL_CHARACTERS = /[^\s -~\u00A0-\uFFFD]/g;

/** Returns NaN for text that is not a number. Some exporters write their locale's decimal comma. */
export function parseDecimal(text: string): number {
  const value = Number(text);
  if (value) return value;
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

/** Devices without a fix write (0, 0). NaN fails the range checks. */
export function isValidPosition(lat: number, lon: number): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 && (lat !== 0 || lon !== 0);
}

/** Returns NaN for an elevation that is not numeric or not plausible. */
export function parseElevationM(text: string): number {
  const elevationM = parseDecimal(text);
  return elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M ? elevationM : NaN;
}

/** Reads a time without a zone as UTC. Returns NaN for placeholders such as year 1 or 1970. */
export function parseTimeMs(text: string): number {
  const time = text.trim();
  if (time === '') return NaN;
  const hasZone = time.endsWith('Z') || TIME_ZONE_OFFSET.test(time);
  const timeMs = Date.parse(hasZone ? time : `${time}Z`);
  return timeMs > 0 ? timeMs : NaN;
}

export function parseName(text: string): string {
  return normalizeTrackName(text.replace(CONTROL_CHARACTERS, ''));
}
