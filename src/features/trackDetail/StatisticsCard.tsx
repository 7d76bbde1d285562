import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTravelFigures } from '@core/track/travelFigures';
import { useFormatter } from '@features/app/appContext';
import { ElevationChart } from '@features/common/chart/ElevationChart';
import type { OpenTrackProps } from '@features/common/TrackRoute';
import { Card, RowDivider } from '@ui/components/Card';
import { FigureRow } from '@ui/components/FigureRow';
import { Icon, type IconName } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';

interface StatisticsCardProps extends OpenTrackProps {
  cursorM: number | null;
  onCursorChange: (distanceM: number) => void;
}

export function StatisticsCard({ summary, track, cursorM, onCursorChange }: StatisticsCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { gainM, lossM, durationS } = getTravelFigures(summary);
  return (
    <Card style={styles.card}>
      <FigureRow
        figures={[
          {
            label: t('figure.distance'),
            quantity: formatter.getDistanceQuantity(summary.distanceM),
          },
          { label: t('figure.gain'), quantity: formatter.getElevationQuantity(gainM) },
          { label: t('figure.loss'), quantity: formatter.getElevationQuantity(lossM) },
          { label: t('figure.time'), quantity: formatter.getDurationQuantity(durationS) },
        ]}
      />
      <View style={styles.details}>
        <ElevationChart
          track={track}
          height={92}
          cursorM={cursorM}
          onCursorChange={onCursorChange}
        />
        {track.steepestGradePercent !== null && (
          <View style={styles.extremes}>
            <Extreme
              label={t('figure.lowest')}
              value={formatter.formatElevation(summary.minEleM)}
            />
            <Extreme
              label={t('figure.highest')}
              value={formatter.formatElevation(summary.maxEleM)}
            />
            <Extreme
              label={t('figure.steepest')}
              value={formatter.formatPercent(track.steepestGradePercent)}
            />
          </View>
        )}
        <Remarks summary={summary} track={track} />
      </View>
    </Card>
  );
}

function Extreme({ label, value }: { label: string; value: string }) {
  return (
    <Text variant="caption" color="textSecondary">
      {label} <Text variant="captionStrong">{value}</Text>
    </Text>
  );
}

function Remarks({ summary, track }: OpenTrackProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatDistance } = useFormatter();
  const { recordedAt, recordedDurationS, gapDistanceM } = summary;
  const gapCount = track.geometry.segmentStartIndices.length - 1;

  const remarks: { icon: IconName; text: string }[] = [];
  if (!track.hasElevation) remarks.push({ icon: 'clock-outline', text: t('detail.flatEstimate') });
  if (recordedAt) {
    const recorded = t('detail.recorded', { date: formatDate(recordedAt) });
    const text = recordedDurationS
      ? `${recorded} · ${formatDuration(recordedDurationS)}`
      : recorded;
    remarks.push({ icon: 'calendar-blank-outline', text });
  }
  if (gapCount > 0) {
    const text = t('detail.gaps', { count: gapCount, distance: formatDistance(gapDistanceM) });
    remarks.push({ icon: 'dots-horizontal', text });
  }
  if (remarks.length === 0) return null;

  return (
    <>
      <RowDivider />
      {remarks.map(({ icon, text }) => (
        <View key={icon} style={styles.remark}>
          <Icon name={icon} size={18} color="textSecondary" />
          <Text variant="secondary" color="textSecondary" style={styles.remarkText}>
            {text}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg, paddingHorizontal: spacing.xs, gap: spacing.xl },
  details: { paddingHorizontal: spacing.md, gap: spacing.sm },
  extremes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  remark: { flexDirection: 'row', gap: spacing.sm },
  remarkText: { flex: 1 },
});
