import { useTranslation } from 'react-i18next';

import { getDistanceM, type LatLon } from '@core/geo/coordinates';
import type { PointOfInterest } from '@core/map/pointOfInterest';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { findNearestMatch } from '@core/track/spatialIndex';
import { useFormatter } from '@features/app/appContext';
import { IconButton } from '@ui/components/IconButton';

import { POI_ICONS } from '../icons';
import { MapBanner } from './MapBanner';

interface PointBannerProps {
  point: PointOfInterest;
  userPosition: LatLon | null;
  track: PreparedTrack | null;
  onClose: () => void;
}

/** A tapped point's name and kind, and its distance from the user or else from the track. */
export function PointBanner({ point, userPosition, track, onClose }: PointBannerProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const kind = t(`poi.${point.category}`);
  const details = point.name === '' ? [] : [kind];
  if (userPosition) {
    details.push(t('map.fromYou', { distance: formatDistance(getDistanceM(userPosition, point)) }));
  } else if (track) {
    const { deviationM } = findNearestMatch(track.spatialIndex, point);
    details.push(t('map.fromTrack', { distance: formatDistance(deviationM) }));
  }
  return (
    <MapBanner
      icon={POI_ICONS[point.category]}
      title={point.name || kind}
      detail={details.join(' · ')}
      trailing={
        <IconButton
          icon="close"
          iconColor="onMapControl"
          label={t('common.close')}
          onPress={onClose}
        />
      }
    />
  );
}
