import type { LatLon } from '@core/geo/coordinates';

/** The hemisphere letters in the user's language. */
export interface HemisphereLetters {
  n: string;
  s: string;
  e: string;
  w: string;
}

function formatDecimalDegrees(degrees: number): string {
  return `${degrees.toFixed(5)}°`;
}

function formatDegreesMinutesSeconds(degrees: number): string {
  const totalSeconds = Math.round(degrees * 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 3600)}° ${minutes}' ${seconds}"`;
}

/** Returns the latitude and longitude in the two notations that rescue services ask for. */
export function formatCoordinates({ lat, lon }: LatLon, letters: HemisphereLetters) {
  const formatPair = (formatDegrees: (degrees: number) => string) => ({
    lat: `${formatDegrees(Math.abs(lat))} ${lat < 0 ? letters.s : letters.n}`,
    lon: `${formatDegrees(Math.abs(lon))} ${lon < 0 ? letters.w : letters.e}`,
  });
  return {
    decimal: formatPair(formatDecimalDegrees),
    sexagesimal: formatPair(formatDegreesMinutesSeconds),
  };
}
