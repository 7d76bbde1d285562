import { useTranslation } from 'react-i18next';

import type { FollowSession } from '@core/follow/followSession';
import { getOutlook } from '@core/follow/outlook';
import { getCompassDirection } from '@core/geo/compass';
import { getWaypointCategory } from '@core/map/waypointCategory';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { useFormatter, useStores } from '@features/app/appContext';
import { POI_ICONS } from '@features/common/icons';
import { MapBanner } from '@features/common/map/MapBanner';
import { Notice } from '@ui/components/Notice';

interface FollowBannerProps {
  track: PreparedTrack;
  session: FollowSession;
  mapBearingDeg: number;
}

/** The way to the track while approaching, the offer to reverse, or else the next waypoint. */
export function FollowBanner({ track, session, mapBearingDeg }: FollowBannerProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { reverseFollow, dismissReverseOffer } = useStores().follow.getState();

  if (session.followPhase === 'approaching' && session.guidance) {
    const { distanceM, bearingDeg } = session.guidance;
    return (
      <MapBanner
        icon="navigation"
        iconRotationDeg={bearingDeg - mapBearingDeg}
        title={t('follow.approach.title', {
          distance: formatDistance(distanceM),
          direction: t(`direction.${getCompassDirection(bearingDeg)}`),
        })}
        detail={t('follow.approach.detail')}
      />
    );
  }
  if (session.followPhase !== 'following' || session.offTrack) return null;
  if (session.shouldOfferReverse) {
    return (
      <Notice
        isFloating
        icon="swap-horizontal"
        tone="neutral"
        title={t('follow.reverseOffer')}
        action={{ label: t('detail.reverse'), onPress: reverseFollow }}
        onDismiss={dismissReverseOffer}
      />
    );
  }
  return <NextWaypointBanner track={track} progressM={session.progressM} />;
}

function NextWaypointBanner({ track, progressM }: { track: PreparedTrack; progressM: number }) {
  const { t } = useTranslation();
  const { formatDistance, formatElevation, formatDuration } = useFormatter();
  const { nextWaypoint } = getOutlook(track, progressM);
  if (!nextWaypoint) return null;

  const { waypoint, interval } = nextWaypoint;
  const category = getWaypointCategory(waypoint);
  const details = [formatDuration(interval.durationS)];
  if (interval.gainM !== null && interval.gainM >= 1)
    details.push(t('follow.gain', { gain: formatElevation(interval.gainM) }));
  return (
    <MapBanner
      icon={POI_ICONS[category]}
      title={t('follow.next', { name: waypoint.name || t(`poi.${category}`) })}
      value={formatDistance(interval.distanceM)}
      detail={details.join(' · ')}
    />
  );
}
