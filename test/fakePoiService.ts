import { isInsideBounds } from '@core/geo/coordinates';
import type { PointOfInterest } from '@core/map/pointOfInterest';
import type { PoiService } from '@services/poiService';

export function createFakePoiService(points: PointOfInterest[] = []): PoiService {
  return {
    listPointsOfInterest: (bounds) => points.filter((point) => isInsideBounds(point, bounds)),
  };
}
