import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PreparedTrack } from '@core/track/preparedTrack';
import { TrackRoute } from '@features/common/TrackRoute';
import { useGoBack } from '@features/navigation/useGoBack';
import { RowDivider } from '@ui/components/Card';
import { StackScreen } from '@ui/components/Screen';

import { listItineraryEntries } from './itinerary';
import { ItineraryRow } from './ItineraryRow';

export function ItineraryScreen() {
  return <TrackRoute render={({ track }) => <Itinerary track={track} />} />;
}

function Itinerary({ track }: { track: PreparedTrack }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const entries = useMemo(() => listItineraryEntries(track), [track]);
  return (
    <StackScreen title={t('itinerary.title')} onBack={goBack}>
      <FlashList
        data={entries}
        renderItem={({ item }) => <ItineraryRow track={track} entry={item} />}
        ItemSeparatorComponent={RowDivider}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </StackScreen>
  );
}
