import { useTranslation } from 'react-i18next';

import { useSetting } from '@features/app/appContext';
import { MapStyleButton } from '@features/common/map/MapStyleButton';
import { IconButton } from '@ui/components/IconButton';

import { CompassNeedle } from './CompassNeedle';

interface MapControlsProps {
  trackId: string | undefined;
  isCentered: boolean;
  /** Leaves only Recentre, for when the off-track banner takes the room of the others. */
  isCompact: boolean;
  mapBearingDeg: number;
  onRecenter: () => void;
}

export function MapControls({
  trackId,
  isCentered,
  isCompact,
  mapBearingDeg,
  onRecenter,
}: MapControlsProps) {
  const { t } = useTranslation();
  const [isCourseUp, setIsCourseUp] = useSetting('isCourseUp');

  function toggleOrientation() {
    setIsCourseUp(!isCourseUp);
    onRecenter();
  }

  return (
    <>
      <IconButton
        variant="map"
        icon={isCentered ? 'crosshairs-gps' : 'crosshairs'}
        iconColor={isCentered ? 'onMapControlActive' : undefined}
        label={t('map.recenter')}
        onPress={onRecenter}
      />
      {!isCompact && <MapStyleButton trackId={trackId} />}
      {!isCompact && (
        <IconButton
          variant="map"
          icon={<CompassNeedle mapBearingDeg={mapBearingDeg} isActive={isCourseUp} />}
          label={t(isCourseUp ? 'map.switchToNorthUp' : 'map.switchToCourseUp')}
          onPress={toggleOrientation}
        />
      )}
    </>
  );
}
