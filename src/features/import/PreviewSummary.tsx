import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TRACK_COLORS } from '@core/track/trackColors';
import { useFormatter, useTrackSummary } from '@features/app/appContext';
import { openTrackFromLibrary } from '@features/navigation/routes';
import type { ImportPreview } from '@state/import/importItem';
import { BadgeRow, type BadgeProps } from '@ui/components/Badge';
import { Card } from '@ui/components/Card';
import { FigureRow } from '@ui/components/FigureRow';
import { Notice } from '@ui/components/Notice';
import { TrackThumbnail } from '@ui/components/TrackThumbnail';
import { spacing } from '@ui/tokens';

export function PreviewSummary({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { formatDistance, getDistanceQuantity, getElevationQuantity } = useFormatter();
  const { statistics, waypointCount, parts } = preview;
  const duplicate = useTrackSummary(preview.duplicateTrackId);

  const badges: BadgeProps[] = [];
  if (statistics.isLoop) badges.push({ icon: 'autorenew', label: t('badge.loop') });
  if (statistics.gapDistanceM > 0) {
    const label = t('import.preview.gaps', { distance: formatDistance(statistics.gapDistanceM) });
    badges.push({ icon: 'dots-horizontal', label, tone: 'warning' });
  }
  if (waypointCount > 0) {
    badges.push({
      icon: 'map-marker',
      label: t('import.preview.waypointCount', { count: waypointCount }),
    });
  }

  return (
    <>
      {duplicate && (
        <Notice
          icon="content-copy"
          title={t('import.duplicate.title')}
          message={t('import.duplicate.message', { name: duplicate.name })}
          action={{
            label: t('import.duplicate.open'),
            onPress: () => openTrackFromLibrary(duplicate.id),
          }}
        />
      )}
      <Card style={styles.card}>
        <FigureRow
          figures={[
            { label: t('figure.distance'), quantity: getDistanceQuantity(statistics.distanceM) },
            { label: t('figure.gain'), quantity: getElevationQuantity(statistics.gainM) },
            { label: t('figure.loss'), quantity: getElevationQuantity(statistics.lossM) },
          ]}
        />
        <View style={styles.outline}>
          <TrackThumbnail
            outline={statistics.outline}
            color={TRACK_COLORS.orange}
            size={parts.length > 0 ? 120 : 220}
          />
          {badges.length > 0 && <BadgeRow badges={badges} />}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.lg },
  outline: { alignItems: 'center', gap: spacing.md },
});
