import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@ui/components/IconButton';

import { MapStyleSheet } from './MapStyleSheet';

export function MapStyleButton({ trackId }: { trackId: string | undefined }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="map"
        icon="layers-outline"
        label={t('map.style')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MapStyleSheet trackId={trackId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
