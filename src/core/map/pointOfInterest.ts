import type { LatLon } from '@core/geo/coordinates';

export const POI_CATEGORIES = [
  'water',
  'toilets',
  'campsite',
  'shelter',
  'viewpoint',
  'peak',
  'waterfall',
  'village',
  'food',
  'parking',
  'trailhead',
  'junction',
  'danger',
  'waypoint',
] as const;

export type PoiCategory = (typeof POI_CATEGORIES)[number];

export interface PointOfInterest extends LatLon {
  id: string;
  /** Empty when the source gives no name. */
  name: string;
  category: PoiCategory;
}
