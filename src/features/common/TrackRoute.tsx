import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PreparedTrack } from '@core/track/preparedTrack';
import type { TrackSummary } from '@core/track/track';
import { useStores, useTrackSummary } from '@features/app/appContext';
import { openTab } from '@features/navigation/routes';
import { useGoBack } from '@features/navigation/useGoBack';
import { Button } from '@ui/components/Button';
import { StackScreen } from '@ui/components/Screen';
import { LoadingMessage, StatusMessage } from '@ui/components/StatusMessage';

export interface OpenTrackProps {
  summary: TrackSummary;
  track: PreparedTrack;
}

/** Opens the track that the route names, and shows the loading, missing and failed states. */
export function TrackRoute({ render }: { render: (props: OpenTrackProps) => ReactNode }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id } = useLocalSearchParams<{ id: string }>();
  const summary = useTrackSummary(id);
  const isLibraryLoading = useStore(useStores().library, (state) => state.status === 'loading');
  const { result, retry } = usePreparedTrack(summary);

  if (summary && result && result !== 'failed') return render({ summary, track: result });

  const isLoading = summary ? result === null : isLibraryLoading;
  const problem = summary ? 'unreadable' : 'missing';
  return (
    <StackScreen title={summary?.name ?? ''} onBack={goBack}>
      {isLoading ? (
        <LoadingMessage message={t('detail.loading')} />
      ) : (
        <StatusMessage
          icon="map-marker-question-outline"
          tone="warning"
          title={t(`detail.${problem}.title`)}
          message={t(`detail.${problem}.message`)}
        >
          {summary && <Button label={t('common.retry')} onPress={retry} />}
          <Button
            variant="secondary"
            label={t('detail.openLibrary')}
            onPress={() => openTab('/')}
          />
        </StatusMessage>
      )}
    </StackScreen>
  );
}

/** After a change of direction or profile, the previous result stays until the next is ready. */
function usePreparedTrack(summary: TrackSummary | undefined) {
  const { library } = useStores();
  const [result, setResult] = useState<PreparedTrack | 'failed' | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!summary) return;
    let isCurrent = true;
    void library
      .getState()
      .openTrack(summary)
      .catch(() => 'failed' as const)
      .then((nextResult) => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [library, summary, attemptCount]);

  function retry() {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  const isOtherTrack = result !== 'failed' && result?.id !== summary?.id;
  return { result: isOtherTrack ? null : result, retry };
}
