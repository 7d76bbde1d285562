import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { OfflineRegion } from '@core/offline/offlineRegion';
import { useFormatter, useStores, useTrackSummary } from '@features/app/appContext';
import { Section } from '@ui/components/Card';
import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { TrackThumbnail } from '@ui/components/TrackThumbnail';

import { DeleteRegionButton } from './DeleteRegionButton';
import { useRegionText } from './useRegionText';

export function OfflineStorageSection() {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const regions = useStore(useStores().offline, (state) => state.regions);

  if (regions.length === 0) {
    return (
      <Section title={t('offline.storage')}>
        <ListRow
          leading={<IconTile icon="download" />}
          title={t('offline.empty.title')}
          subtitle={t('offline.empty.message')}
        />
      </Section>
    );
  }
  const totalBytes = regions.reduce((sum, region) => sum + region.sizeBytes, 0);
  return (
    <Section title={t('offline.storage')} detail={formatFileSize(totalBytes)}>
      {regions.map((region) => (
        <RegionRow key={region.id} region={region} />
      ))}
    </Section>
  );
}

function RegionRow({ region }: { region: OfflineRegion }) {
  const { t } = useTranslation();
  const getRegionText = useRegionText();
  const summary = useTrackSummary(region.trackId);
  const name = summary?.name ?? t('offline.unknownTrack');
  return (
    <ListRow
      leading={
        summary ? (
          <TrackThumbnail outline={summary.outline} color={summary.color} size={44} />
        ) : (
          <IconTile icon="map-outline" size={44} />
        )
      }
      title={name}
      subtitle={getRegionText(region)}
      trailing={<DeleteRegionButton region={region} name={name} />}
    />
  );
}
