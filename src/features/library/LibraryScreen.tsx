import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '@features/app/appContext';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';
import { TabScreen } from '@ui/components/Screen';
import { LoadingMessage, StatusMessage } from '@ui/components/StatusMessage';

import { AddTrackSheet } from './AddTrackSheet';
import { EmptyLibrary } from './EmptyLibrary';
import { TrackList } from './TrackList';

export function LibraryScreen() {
  const { t } = useTranslation();
  const { library, offline, follow } = useStores();
  const status = useStore(library, (state) => state.status);
  const isEmpty = useStore(
    library,
    (state) => state.tracks.length + state.unreadableTracks.length === 0,
  );
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const openAddSheet = () => setIsAddSheetOpen(true);

  async function reloadLibrary() {
    await library.getState().loadLibrary();
    await Promise.all([offline.getState().loadRegions(), follow.getState().resumeFollow()]);
  }

  return (
    <TabScreen
      title={t('tabs.library')}
      action={
        status === 'ready' && (
          <IconButton variant="primary" icon="plus" label={t('add.title')} onPress={openAddSheet} />
        )
      }
    >
      {status === 'loading' && <LoadingMessage message={t('library.loading')} />}
      {status === 'failed' && (
        <StatusMessage
          icon="database-alert-outline"
          tone="error"
          title={t('library.failed.title')}
          message={t('library.failed.message')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={reloadLibrary} />
        </StatusMessage>
      )}
      {status === 'ready' && (isEmpty ? <EmptyLibrary onImport={openAddSheet} /> : <TrackList />)}
      {isAddSheetOpen && <AddTrackSheet onClose={() => setIsAddSheetOpen(false)} />}
    </TabScreen>
  );
}
