import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStores } from '@features/app/appContext';
import { openTrackScreen } from '@features/navigation/routes';
import type { ImportFailure, ImportItem } from '@state/import/importItem';
import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';

import { ImportProgress } from './ImportProgress';
import { useImportErrorText } from './useImportErrorText';

export function ImportResultRow({ item, onReview }: { item: ImportItem; onReview: () => void }) {
  const { t } = useTranslation();
  const { stage } = item;
  const title = item.fileName ?? t('import.defaultName');

  switch (stage.status) {
    case 'queued':
    case 'running':
      return (
        <View style={styles.progressRow}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <ImportProgress stage={stage} />
        </View>
      );
    case 'preview':
      return (
        <ListRow
          leading={<IconTile icon="format-list-checks" tone="warning" />}
          title={title}
          subtitle={t('import.result.review')}
          hasChevron
          onPress={onReview}
        />
      );
    case 'saved':
      return (
        <ListRow
          leading={<IconTile icon="check" tone="success" />}
          title={title}
          subtitle={
            stage.isTruncated
              ? t('toast.importTruncated')
              : t('import.result.saved', { count: stage.trackIds.length })
          }
        />
      );
    case 'duplicate':
      return (
        <ListRow
          leading={<IconTile icon="content-copy" />}
          title={title}
          subtitle={t('import.duplicate.title')}
          hasChevron
          onPress={() => openTrackScreen(stage.trackId)}
        />
      );
    case 'failed':
      return <FailedRow itemId={item.id} title={title} failure={stage} />;
  }
}

interface FailedRowProps {
  itemId: string;
  title: string;
  failure: ImportFailure;
}

function FailedRow({ itemId, title, failure }: FailedRowProps) {
  const { saveItem } = useStores().imports.getState();
  const errorText = useImportErrorText(failure);
  const canRetry = failure.errorCode === 'saveFailed';
  return (
    <ListRow
      leading={<IconTile icon={canRetry ? 'refresh' : 'alert-circle-outline'} tone="error" />}
      title={title}
      subtitle={`${errorText.title}. ${errorText.message}`}
      onPress={canRetry ? () => saveItem(itemId) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  progressRow: { padding: spacing.lg, gap: spacing.xs },
});
