import type { PoiCategory } from '@core/map/pointOfInterest';
import type { Profile } from '@core/track/track';
import type { IconName } from '@ui/components/Icon';

export const PROFILE_ICONS: Record<Profile, IconName> = { hiking: 'hiking', cycling: 'bike' };

export const POI_ICONS: Record<PoiCategory, IconName> = {
  water: 'water',
  toilets: 'human-male-female',
  campsite: 'tent',
  shelter: 'home',
  viewpoint: 'binoculars',
  peak: 'image-filter-hdr',
  waterfall: 'waterfall',
  village: 'home-group',
  food: 'silverware-fork-knife',
  parking: 'parking',
  trailhead: 'hiking',
  junction: 'sign-direction',
  danger: 'alert',
  waypoint: 'map-marker',
};
