import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@features/app/appContext';
import { ConfirmDialog } from '@ui/components/Dialog';
import { Notice } from '@ui/components/Notice';
import { spacing } from '@ui/tokens';

/** Reports stored tracks that cannot be read. Damaged ones can be removed; newer ones cannot. */
export function UnreadableTracksNotice() {
  const { t } = useTranslation();
  const { library } = useStores();
  const unreadableTracks = useStore(library, (state) => state.unreadableTracks);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (unreadableTracks.length === 0) return null;

  const reason = unreadableTracks.some((track) => track.reason === 'newerVersion')
    ? 'newerVersion'
    : 'corrupt';
  const removeAction = {
    label: t('library.unreadable.remove'),
    onPress: () => setIsDialogOpen(true),
  };

  function deleteUnreadableTracks() {
    for (const { id } of unreadableTracks) void library.getState().deleteTrack(id);
  }

  return (
    <View style={styles.notice}>
      <Notice
        icon="file-alert-outline"
        title={t('library.unreadable.title', { count: unreadableTracks.length })}
        message={t(`library.unreadable.${reason}`)}
        action={reason === 'corrupt' ? removeAction : undefined}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={removeAction.label}
          message={t('library.unreadable.removeMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteUnreadableTracks}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.md } });
