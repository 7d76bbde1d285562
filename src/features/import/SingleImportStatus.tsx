import { useTranslation } from 'react-i18next';

import { useStores, useTrackSummary } from '@features/app/appContext';
import { openTrackFromLibrary } from '@features/navigation/routes';
import { useGoBack } from '@features/navigation/useGoBack';
import type { ImportFailure, ImportItem } from '@state/import/importItem';
import { Button } from '@ui/components/Button';
import { StatusMessage } from '@ui/components/StatusMessage';

import { ImportProgress, isUnfinished } from './ImportProgress';
import { useImportErrorText } from './useImportErrorText';

export function SingleImportStatus({ item }: { item: ImportItem }) {
  const { t } = useTranslation();
  const { stage } = item;
  if (stage.status === 'failed') return <FailureMessage itemId={item.id} failure={stage} />;
  if (stage.status === 'duplicate')
    return <DuplicateTrack itemId={item.id} trackId={stage.trackId} />;
  if (!isUnfinished(stage)) return null;
  return (
    <StatusMessage
      icon="file-download-outline"
      title={item.fileName ?? t('import.defaultName')}
      message={t('import.progressHint')}
    >
      <ImportProgress stage={stage} />
    </StatusMessage>
  );
}

interface FailureMessageProps {
  itemId: string;
  failure: ImportFailure;
}

function FailureMessage({ itemId, failure }: FailureMessageProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { saveItem } = useStores().imports.getState();
  return (
    <StatusMessage icon="file-alert-outline" tone="error" {...useImportErrorText(failure)}>
      {failure.errorCode === 'saveFailed' && (
        <Button label={t('common.retry')} onPress={() => saveItem(itemId)} />
      )}
      <Button variant="secondary" label={t('common.done')} onPress={goBack} />
    </StatusMessage>
  );
}

function DuplicateTrack({ itemId, trackId }: { itemId: string; trackId: string }) {
  const { t } = useTranslation();
  const { saveItem } = useStores().imports.getState();
  const name = useTrackSummary(trackId)?.name;
  return (
    <StatusMessage
      icon="content-copy"
      title={t('import.duplicate.title')}
      message={t('import.duplicate.message', { name })}
    >
      <Button label={t('import.duplicate.open')} onPress={() => openTrackFromLibrary(trackId)} />
      <Button
        variant="secondary"
        label={t('import.duplicate.saveCopy')}
        onPress={() => saveItem(itemId)}
      />
    </StatusMessage>
  );
}
