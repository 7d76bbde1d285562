import { useTranslation } from 'react-i18next';

import type { FollowSession } from '@core/follow/followSession';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { getTrackInterval } from '@core/track/trackQueries';
import { useFormatter, useStores, useTrackSummary } from '@features/app/appContext';
import { ButtonRow } from '@ui/components/Button';
import { FigureRow } from '@ui/components/FigureRow';
import { IconTile } from '@ui/components/IconTile';

import { PanelMessage } from './PanelMessage';

export function ArrivalPanel({ track, session }: { track: PreparedTrack; session: FollowSession }) {
  const { t } = useTranslation();
  const { getDistanceQuantity, getElevationQuantity, getDurationQuantity } = useFormatter();
  const { stopFollow, reverseFollow } = useStores().follow.getState();
  const { distanceM, gainM } = getTrackInterval(track, 0, track.distanceM);
  const elapsedS = ((session.arrivedAt ?? session.startedAt) - session.startedAt) / 1000;
  return (
    <PanelMessage
      leading={<IconTile icon="flag-checkered" tone="success" size={48} />}
      title={t('follow.arrived')}
      message={useTrackSummary(track.id)?.name}
    >
      <FigureRow
        figures={[
          { label: t('figure.trackLength'), quantity: getDistanceQuantity(distanceM) },
          { label: t('figure.gain'), quantity: getElevationQuantity(gainM) },
          { label: t('figure.elapsed'), quantity: getDurationQuantity(elapsedS) },
        ]}
      />
      <ButtonRow
        buttons={[
          {
            label: t('follow.followBack'),
            icon: 'swap-horizontal',
            variant: 'secondary',
            isCompact: true,
            onPress: reverseFollow,
          },
          { label: t('follow.stop'), icon: 'stop', isCompact: true, onPress: stopFollow },
        ]}
      />
    </PanelMessage>
  );
}
