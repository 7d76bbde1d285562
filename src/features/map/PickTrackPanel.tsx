import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { findNearbyTrack } from '@core/map/nearbyTrack';
import { useFormatter, useStores } from '@features/app/appContext';
import { openTab } from '@features/navigation/routes';
import { Button, ButtonRow } from '@ui/components/Button';
import { IconTile } from '@ui/components/IconTile';
import { TrackThumbnail } from '@ui/components/TrackThumbnail';

import { PanelMessage } from './PanelMessage';

export function PickTrackPanel() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { library, position, follow } = useStores();
  const tracks = useStore(library, (state) => state.tracks);
  const fix = useStore(position, (state) => state.fix);
  const nearby = fix && findNearbyTrack(tracks, fix);
  const openLibrary = () => openTab('/');

  if (!nearby) {
    const libraryState = tracks.length === 0 ? 'empty' : 'filled';
    return (
      <PanelMessage
        leading={<IconTile icon="map-marker-path" size={48} />}
        title={t('pickTrack.title')}
        message={t(`pickTrack.${libraryState}.message`)}
      >
        <Button isCompact label={t(`pickTrack.${libraryState}.action`)} onPress={openLibrary} />
      </PanelMessage>
    );
  }

  const { summary, distanceM } = nearby;
  return (
    <PanelMessage
      leading={
        <TrackThumbnail
          outline={summary.outline}
          color={summary.color}
          isReversed={summary.isReversed}
          size={48}
        />
      }
      title={t('pickTrack.title')}
      message={t('pickTrack.nearby', { name: summary.name, distance: formatDistance(distanceM) })}
    >
      <ButtonRow
        buttons={[
          {
            label: t('pickTrack.follow'),
            icon: 'navigation',
            isCompact: true,
            onPress: () => follow.getState().startFollow(summary.id),
          },
          {
            label: t('pickTrack.filled.action'),
            variant: 'secondary',
            isCompact: true,
            onPress: openLibrary,
          },
        ]}
      />
    </PanelMessage>
  );
}
