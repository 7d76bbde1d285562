import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTravelFigures } from '@core/track/travelFigures';
import type { TrackSummary } from '@core/track/track';
import { useFormatter } from '@features/app/appContext';
import { PROFILE_ICONS } from '@features/common/icons';
import { TrackFigures } from '@features/common/TrackFigures';
import { useTrackBadges } from '@features/common/useTrackBadges';
import { openTrackScreen } from '@features/navigation/routes';
import { CardDownloadProgress } from '@features/offline/CardDownloadProgress';
import { BadgeRow } from '@ui/components/Badge';
import { Card } from '@ui/components/Card';
import { IconButton } from '@ui/components/IconButton';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { TrackThumbnail } from '@ui/components/TrackThumbnail';
import { useSelectionHaptic } from '@ui/haptics';
import { useIsDarkTheme } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { getTrackTint } from '@ui/trackTint';

interface TrackCardProps {
  summary: TrackSummary;
  onOpenMenu: (trackId: string) => void;
}

export const TrackCard = memo(function TrackCard({ summary, onOpenMenu }: TrackCardProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const playHaptic = useSelectionHaptic();
  const tint = getTrackTint(summary.color, useIsDarkTheme());
  const { gainM, lossM, durationS } = getTravelFigures(summary);
  const durationBadge = { icon: PROFILE_ICONS[summary.profile], label: formatDuration(durationS) };
  const badges = useTrackBadges(summary);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => openTrackScreen(summary.id)}
        onLongPress={() => {
          playHaptic();
          onOpenMenu(summary.id);
        }}
        contentStyle={styles.content}
      >
        <TrackThumbnail
          outline={summary.outline}
          color={summary.color}
          isReversed={summary.isReversed}
          size={76}
        />
        <View style={styles.details}>
          <View style={styles.nameLine}>
            <View style={[styles.colorChip, { backgroundColor: tint }]} />
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {summary.name}
            </Text>
          </View>
          <TrackFigures distanceM={summary.distanceM} gainM={gainM} lossM={lossM} />
          <BadgeRow badges={[durationBadge, ...badges]} />
          <CardDownloadProgress trackId={summary.id} />
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-vertical"
          label={t('library.trackMenu', { name: summary.name })}
          onPress={() => onOpenMenu(summary.id)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  details: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  nameLine: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginRight: spacing.xl,
  },
  colorChip: { width: 10, height: 10, marginTop: 6, borderRadius: radii.full },
  name: { flex: 1, fontSize: 17 },
  menuButton: { position: 'absolute', top: 0, right: -spacing.xs },
});
