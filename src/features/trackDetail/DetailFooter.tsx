import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { TrackSummary } from '@core/track/track';
import { useStores, useTrackSummary } from '@features/app/appContext';
import { openTab } from '@features/navigation/routes';
import { Button } from '@ui/components/Button';
import { ConfirmDialog } from '@ui/components/Dialog';
import { IconButton } from '@ui/components/IconButton';
import { ScreenFooter } from '@ui/components/Screen';
import { useSelectionHaptic } from '@ui/haptics';
import { MAIN_BUTTON_HEIGHT, spacing } from '@ui/tokens';

export function DetailFooter({ summary }: { summary: TrackSummary }) {
  const { t } = useTranslation();
  const { follow, library, position, toasts } = useStores();
  const followedTrack = useTrackSummary(useStore(follow, (state) => state.trackId));
  const hasArrived = useStore(position, (state) => state.session?.followPhase === 'arrived');
  const isReplacingFollow = followedTrack && followedTrack.id !== summary.id && !hasArrived;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const playHaptic = useSelectionHaptic();

  function followTrack() {
    void follow.getState().startFollow(summary.id);
    openTab('/map');
  }

  function reverseTrack() {
    playHaptic();
    void library.getState().updateTrack(summary.id, { isReversed: !summary.isReversed });
    toasts.getState().showToast({
      kind: 'success',
      messageKey: summary.isReversed ? 'directionRestored' : 'directionReversed',
    });
  }

  return (
    <ScreenFooter>
      <View style={styles.row}>
        <Button
          icon="navigation"
          label={t('detail.follow')}
          onPress={isReplacingFollow ? () => setIsDialogOpen(true) : followTrack}
          style={styles.followButton}
        />
        <IconButton
          variant={summary.isReversed ? 'selected' : 'secondary'}
          size={MAIN_BUTTON_HEIGHT}
          icon="swap-horizontal"
          label={t('detail.reverse')}
          onPress={reverseTrack}
        />
      </View>
      {isDialogOpen && (
        <ConfirmDialog
          title={t('follow.switchDialog.title')}
          message={t('follow.switchDialog.message', { name: followedTrack?.name })}
          confirmLabel={t('pickTrack.follow')}
          onConfirm={followTrack}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  followButton: { flex: 1 },
});
