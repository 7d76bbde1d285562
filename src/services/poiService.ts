import type { Bounds } from '@core/geo/coordinates';
import type { PointOfInterest } from '@core/map/pointOfInterest';

export interface PoiService {
  listPointsOfInterest(bounds: Bounds): PointOfInterest[];
}
