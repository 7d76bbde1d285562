import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OfflineRegion } from '@core/offline/offlineRegion';
import { useStores } from '@features/app/appContext';
import { ConfirmDialog } from '@ui/components/Dialog';
import { IconButton } from '@ui/components/IconButton';
import { spacing } from '@ui/tokens';

/** Deletes a saved region after confirmation, or cancels an unfinished download at once. */
export function DeleteRegionButton({ region, name }: { region: OfflineRegion; name: string }) {
  const { t } = useTranslation();
  const { offline } = useStores();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deleteRegion = () => offline.getState().deleteRegion(region.id);
  return (
    <View style={styles.container}>
      {region.state === 'complete' ? (
        <IconButton
          icon="trash-can-outline"
          label={t('offline.delete.label', { name })}
          onPress={() => setIsDialogOpen(true)}
        />
      ) : (
        <IconButton icon="close" label={t('offline.cancel')} onPress={deleteRegion} />
      )}
      {isDialogOpen && (
        <ConfirmDialog
          confirmLabel={t('common.delete')}
          title={t('offline.delete.title')}
          message={t('offline.delete.message', { name })}
          onConfirm={deleteRegion}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: -spacing.xs, marginLeft: -spacing.sm, marginRight: -spacing.md },
});
