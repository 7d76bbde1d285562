import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { TrackSummary } from '@core/track/track';
import { useServices, useStores } from '@features/app/appContext';
import { openTrackScreen } from '@features/navigation/routes';
import { exportTrack } from '@state/exportTrack';
import { RowDivider } from '@ui/components/Card';
import { ListRow } from '@ui/components/ListRow';
import { useColors } from '@ui/theme';
import { useExclusiveAction } from '@ui/useExclusiveAction';

interface TrackActionsProps {
  summary: TrackSummary;
  onRename: () => void;
  onDelete: () => void;
  /** Called once sharing or exporting has taken over. */
  onDone?: () => void;
}

/** The rows of everything that can be done with a track. */
export function TrackActions({ summary, onRename, onDelete, onDone }: TrackActionsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const services = useServices();
  const stores = useStores();

  function shareImage() {
    onDone?.();
    openTrackScreen(summary.id, 'share');
  }

  const [isExporting, exportGpx] = useExclusiveAction(async () => {
    await exportTrack(services, stores, summary);
    onDone?.();
  });

  return (
    <>
      <ListRow icon="image-outline" title={t('share.title')} onPress={shareImage} />
      <RowDivider />
      <ListRow
        icon="file-export-outline"
        title={t('detail.exportGpx')}
        trailing={isExporting && <ActivityIndicator color={colors.success} />}
        onPress={exportGpx}
      />
      <RowDivider />
      <ListRow icon="pencil-outline" title={t('common.rename')} onPress={onRename} />
      <RowDivider />
      <ListRow
        icon="trash-can-outline"
        color="error"
        title={t('common.delete')}
        onPress={onDelete}
      />
    </>
  );
}
