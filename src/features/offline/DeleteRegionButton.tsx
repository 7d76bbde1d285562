import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OfflineRegion } from '@core/offline/offlineRegion';
import { useStores } from '@features/app/appContext';
import { ConfirmDialog } from '@ui/components/Dialog';
import { IconButton } from '@ui/components/IconButton';
import { spacing } from '@ui/tokens';

/** Deletes a saved region or cancels a download. It asks first when that would lose tiles. */
export function DeleteRegionButton({ region, name }: { region: OfflineRegion; name: string }) {
  const { t } = useTranslation();
  const { offline } = useStores();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deleteRegion = () => offline.getState().deleteRegion(region.id);
  const action = region.state === 'complete' ? 'delete' : 'cancel';
  return (
    <View style={styles.container}>
      <IconButton
        icon={action === 'delete' ? 'trash-can-outline' : 'close'}
        label={t(`offline.${action}.label`, { name })}
        onPress={
          action === 'delete' || region.progress > 0 ? () => setIsDialogOpen(true) : deleteRegion
        }
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t(`offline.${action}.title`)}
          message={t(`offline.${action}.message`, { name })}
          confirmLabel={t('common.delete')}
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
