import { z } from 'zod';

import { isInsideBounds } from '@core/geo/coordinates';
import { POI_CATEGORIES } from '@core/map/pointOfInterest';
import type { PoiService } from '@services/poiService';

import records from '../../assets/data/points-of-interest.json';

const recordsSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    category: z.enum(POI_CATEGORIES),
    lat: z.number(),
    lon: z.number(),
  }),
);

export function createBundledPoiService(): PoiService {
  const points = recordsSchema.parse(records);
  return {
    listPointsOfInterest: (bounds) => points.filter((point) => isInsideBounds(point, bounds)),
  };
}
