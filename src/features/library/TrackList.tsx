import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { filterTracks, sortTracks } from '@core/track/trackList';
import { useFormatter, useSetting, useStores, useTrackSummary } from '@features/app/appContext';
import { TrackMenu } from '@features/common/TrackMenu';

import { StatusMessage } from '@ui/components/StatusMessage';
import { spacing } from '@ui/tokens';

import { LibraryToolbar } from './LibraryToolbar';
import { TrackCard } from './TrackCard';
import { UnreadableTracksNotice } from './UnreadableTracksNotice';

export function TrackList() {
  const { t } = useTranslation();
  const tracks = useStore(useStores().library, (state) => state.tracks);
  const { locale } = useFormatter();
  const [sortOrder] = useSetting('sortOrder');
  const [query, setQuery] = useState('');
  const [previousCount, setPreviousCount] = useState(tracks.length);
  if (tracks.length !== previousCount) {
    setPreviousCount(tracks.length);
    // A search would hide the track that was just imported.
    if (tracks.length > previousCount) setQuery('');
  }
  const [menuTrackId, setMenuTrackId] = useState<string | null>(null);
  const menuTrack = useTrackSummary(menuTrackId);
  const sortedTracks = useMemo(
    () => sortTracks(tracks, sortOrder, locale),
    [tracks, sortOrder, locale],
  );
  const matchingTracks = useMemo(() => filterTracks(sortedTracks, query), [sortedTracks, query]);

  return (
    <>
      <LibraryToolbar trackCount={tracks.length} query={query} onQueryChange={setQuery} />
      <FlashList
        data={matchingTracks}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => <TrackCard summary={item} onOpenMenu={setMenuTrackId} />}
        // The default would keep a newly imported track scrolled out of view above the list.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={UnreadableTracksNotice}
        ListEmptyComponent={
          query === '' ? null : (
            <StatusMessage
              icon="magnify"
              title={t('library.noMatch.title')}
              message={t('library.noMatch.message', { query: query.trim() })}
            />
          )
        }
      />
      {menuTrack && <TrackMenu summary={menuTrack} onClose={() => setMenuTrackId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
