import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { PreparedTrack } from '@core/track/preparedTrack';
import { openTrackScreen } from '@features/navigation/routes';
import { Section } from '@ui/components/Card';
import { ListRow } from '@ui/components/ListRow';

import { listItineraryEntries } from './itinerary';
import { ItineraryRow } from './ItineraryRow';

const MAX_INLINE_ENTRY_COUNT = 6;

export const ItinerarySection = memo(function ItinerarySection({
  track,
}: {
  track: PreparedTrack;
}) {
  const { t } = useTranslation();
  const entries = listItineraryEntries(track);
  if (entries.length === 0) return null;
  return (
    <Section title={t('itinerary.title')}>
      {entries.slice(0, MAX_INLINE_ENTRY_COUNT).map((entry, index) => (
        <ItineraryRow key={index} track={track} entry={entry} />
      ))}
      {entries.length > MAX_INLINE_ENTRY_COUNT && (
        <ListRow
          title={t('itinerary.showAll', { total: entries.length })}
          hasChevron
          onPress={() => openTrackScreen(track.id, 'itinerary')}
        />
      )}
    </Section>
  );
});
