import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '@features/app/appContext';
import { MapStyleSheet } from '@features/common/map/MapStyleSheet';
import { IconButton } from '@ui/components/IconButton';

interface MapControlsProps {
  trackId: string | undefined;
  isCentered: boolean;
  mapBearingDeg: number;
  onRecenter: () => void;
}

export function MapControls({ trackId, isCentered, mapBearingDeg, onRecenter }: MapControlsProps) {
  const { t } = useTranslation();
  const [isCourseUp, setIsCourseUp] = useSetting('isCourseUp');
  const [isStyleSheetOpen, setIsStyleSheetOpen] = useState(false);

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
      <IconButton
        variant="map"
        icon="layers-outline"
        label={t('map.style')}
        onPress={() => setIsStyleSheetOpen(true)}
      />
      <IconButton
        variant="map"
        icon={isCourseUp ? 'navigation' : 'navigation-outline'}
        iconColor={isCourseUp ? 'onMapControlActive' : undefined}
        iconRotationDeg={-mapBearingDeg}
        label={t(isCourseUp ? 'map.switchToNorthUp' : 'map.switchToCourseUp')}
        onPress={toggleOrientation}
      />
      {isStyleSheetOpen && (
        <MapStyleSheet trackId={trackId} onClose={() => setIsStyleSheetOpen(false)} />
      )}
    </>
  );
}
