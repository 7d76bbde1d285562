import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useStores } from '@features/app/appContext';
import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { Sheet } from '@ui/components/Sheet';

export function AddTrackSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { importFromDevice, importSample } = useStores().imports.getState();
  const sources = [
    { key: 'device', icon: 'folder-outline', startImport: importFromDevice },
    { key: 'url', icon: 'link-variant', startImport: () => router.navigate('/import-url') },
    { key: 'sample', icon: 'hiking', startImport: importSample },
  ] as const;

  return (
    <Sheet title={t('add.title')} onClose={onClose}>
      {sources.map(({ key, icon, startImport }) => (
        <ListRow
          key={key}
          leading={<IconTile icon={icon} size={48} />}
          title={t(`add.${key}.title`)}
          subtitle={t(`add.${key}.subtitle`)}
          hasChevron
          onPress={() => {
            onClose();
            void startImport();
          }}
        />
      ))}
    </Sheet>
  );
}
