import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { getUpcomingRange } from '@core/chart/elevationChart';
import { getOutlook } from '@core/follow/outlook';
import type { PreparedTrack } from '@core/track/preparedTrack';
import type { Profile } from '@core/track/track';
import { useFormatter } from '@features/app/appContext';
import { ElevationChart } from '@features/common/chart/ElevationChart';
import { Badge } from '@ui/components/Badge';
import { COMPACT_FONT_SCALE, Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';

/** In kilometres or miles, whichever the user reads. */
const UPCOMING_SPANS: Record<Profile, number> = { hiking: 5, cycling: 15 };

interface FollowChartProps {
  track: PreparedTrack;
  progressM: number;
  cursorM: number | null;
  onCursorChange: (distanceM: number) => void;
}

export function FollowChart({ track, progressM, cursorM, onCursorChange }: FollowChartProps) {
  const { t } = useTranslation();
  const { scale, formatDistance, formatElevation } = useFormatter();
  const [isZoomed, setIsZoomed] = useState(false);
  const span = UPCOMING_SPANS[track.profile];
  const spanM = span * scale.longM;
  const canZoom = track.hasElevation && track.distanceM > 2 * spanM;
  const { currentClimb } = getOutlook(track, progressM);

  return (
    <>
      <View style={[styles.header, cursorM !== null && styles.coveredHeader]}>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.climb}
        >
          {currentClimb &&
            t('follow.climbLeft', {
              number: currentClimb.climbNumber,
              total: currentClimb.climbCount,
              gain: formatElevation(currentClimb.interval.gainM),
              distance: formatDistance(currentClimb.interval.distanceM),
            })}
        </Text>
        {canZoom && (
          <Pressable role="button" hitSlop={spacing.md} onPress={() => setIsZoomed(!isZoomed)}>
            <Badge
              icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
              label={
                isZoomed
                  ? t('follow.wholeTrack')
                  : t('follow.upcoming', { distance: `${span} ${scale.long}` })
              }
            />
          </Pressable>
        )}
      </View>
      <ElevationChart
        track={track}
        height={84}
        range={
          canZoom && isZoomed ? getUpcomingRange(progressM, spanM, track.distanceM) : undefined
        }
        progressM={progressM}
        cursorM={cursorM}
        onCursorChange={onCursorChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The cursor's figures take this line.
  coveredHeader: { opacity: 0, pointerEvents: 'none' },
  climb: { flex: 1 },
});
