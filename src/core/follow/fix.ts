import type { LatLon } from '@core/geo/coordinates';

/** A position as the phone reports it, unchecked. */
export interface Fix extends LatLon {
  speedMps: number | null;
  accuracyM: number | null;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}
