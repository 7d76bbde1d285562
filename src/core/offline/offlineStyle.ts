import { isInsideBounds, type LatLon } from '@core/geo/coordinates';
import type { MapStyleId } from '@core/map/mapStyles';

import type { OfflineRegion } from './offlineRegion';

/**
 * Returns the style of a complete region whose packs cover `position`: `preferredStyleId` if one
 * of them holds it, otherwise the most detailed one's. Null when no region covers `position`.
 */
export function selectOfflineStyle(
  regions: OfflineRegion[],
  position: LatLon,
  preferredStyleId: MapStyleId,
): MapStyleId | null {
  const styleIds = regions
    .filter((region) => region.state === 'complete')
    .filter((region) => region.packAreas.some((area) => isInsideBounds(position, area.bounds)))
    .sort((a, b) => b.maxZoom - a.maxZoom)
    .map((region) => region.styleId);
  return styleIds.includes(preferredStyleId) ? preferredStyleId : (styleIds[0] ?? null);
}
