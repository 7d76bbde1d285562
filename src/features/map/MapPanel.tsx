import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@features/app/appContext';
import { ButtonRow } from '@ui/components/Button';
import { IconTile } from '@ui/components/IconTile';
import { useColors } from '@ui/theme';

import { ArrivalPanel } from './ArrivalPanel';
import { FollowPanel, type FollowPanelOptions } from './FollowPanel';
import { PanelMessage } from './PanelMessage';
import { PickTrackPanel } from './PickTrackPanel';

/** Chooses the panel below the map from the state of the follow. */
export function MapPanel(options: FollowPanelOptions) {
  const { t } = useTranslation();
  const colors = useColors();
  const stores = useStores();
  const { status, track, resumeFollow, stopFollow } = useStore(stores.follow);
  const session = useStore(stores.position, (state) => state.session);

  if (status === 'idle') return <PickTrackPanel />;
  if (status === 'failed') {
    return (
      <PanelMessage
        leading={<IconTile icon="alert-circle-outline" tone="error" size={48} />}
        title={t('detail.unreadable.title')}
        message={t('follow.failedMessage')}
      >
        <ButtonRow
          buttons={[
            { label: t('common.retry'), isCompact: true, onPress: resumeFollow },
            { label: t('follow.stop'), variant: 'secondary', isCompact: true, onPress: stopFollow },
          ]}
        />
      </PanelMessage>
    );
  }
  if (!track || !session) {
    return (
      <PanelMessage
        leading={<ActivityIndicator color={colors.success} />}
        title={t('detail.loading')}
      />
    );
  }
  if (session.followPhase === 'arrived') return <ArrivalPanel track={track} session={session} />;
  return <FollowPanel {...options} track={track} session={session} />;
}
