import { useTranslation } from 'react-i18next';

import { getWaypointCategory } from '@core/map/waypointCategory';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { getTrackInterval, getTrackPosition } from '@core/track/trackQueries';
import { useFormatter } from '@features/app/appContext';
import { POI_ICONS } from '@features/common/icons';
import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { Text } from '@ui/components/Text';

import type { ItineraryEntry } from './itinerary';

const MAX_ON_TRACK_DEVIATION_M = 50;

export function ItineraryRow({ track, entry }: { track: PreparedTrack; entry: ItineraryEntry }) {
  const { t } = useTranslation();
  const {
    scale,
    formatShortNumber,
    formatDistance,
    formatElevation,
    formatDuration,
    formatPercent,
  } = useFormatter();
  const { durationS } = getTrackInterval(track, 0, entry.distanceM);
  const isAtStart = durationS < 30;
  const time = isAtStart
    ? t('itinerary.atStart')
    : t('itinerary.after', { duration: formatDuration(durationS) });
  const trailing = (
    <Text variant="secondaryStrong">
      {scale.long} {formatShortNumber(entry.distanceM / scale.longM)}
    </Text>
  );

  if (entry.kind === 'climb') {
    const { startM, endM, averageGradePercent } = entry.climb;
    // The interval's gain is a share of the track's total, so the two always agree.
    const { gainM } = getTrackInterval(track, startM, endM);
    const figures = t('itinerary.climbFigures', {
      distance: formatDistance(endM - startM),
      grade: formatPercent(averageGradePercent),
      gain: formatElevation(gainM),
    });
    return (
      <ListRow
        leading={<IconTile icon="trending-up" />}
        title={t('itinerary.climb', { number: entry.climbNumber, total: track.climbs.length })}
        subtitle={isAtStart ? figures : `${figures}\n${time}`}
        trailing={trailing}
      />
    );
  }

  const category = getWaypointCategory(entry.waypoint);
  const eleM = entry.waypoint.eleM ?? getTrackPosition(track, entry.distanceM).eleM;
  const details = eleM === null ? [time] : [formatElevation(eleM), time];
  if (entry.deviationM > MAX_ON_TRACK_DEVIATION_M)
    details.push(t('map.fromTrack', { distance: formatDistance(entry.deviationM) }));
  return (
    <ListRow
      leading={<IconTile icon={POI_ICONS[category]} />}
      title={entry.waypoint.name || t(`poi.${category}`)}
      subtitle={details.join(' · ')}
      trailing={trailing}
    />
  );
}
