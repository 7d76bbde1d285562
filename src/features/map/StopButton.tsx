import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@features/app/appContext';
import { Button } from '@ui/components/Button';
import { ConfirmDialog } from '@ui/components/Dialog';

/** Asks first, because a stray touch in the rain or in a pocket would end the alerts unnoticed. */
export function StopButton() {
  const { t } = useTranslation();
  const { stopFollow } = useStores().follow.getState();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="stop"
        iconColor="error"
        label={t('follow.stop')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('follow.stopDialog.title')}
          message={t('follow.stopDialog.message')}
          confirmLabel={t('follow.stop')}
          onConfirm={stopFollow}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
