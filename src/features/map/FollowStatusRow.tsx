import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FollowSession } from '@core/follow/followSession';
import { useFormatter } from '@features/app/appContext';
import { Badge, type BadgeProps } from '@ui/components/Badge';

import { COMPACT_FONT_SCALE, Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';
import { useLayoutSize } from '@ui/useLayoutSize';

import { AlertsButton } from './AlertsButton';
import { getFollowStatus, type FollowStatus } from './followStatus';
import { StopButton } from './StopButton';
import { useLocationProblems } from './useLocationProblems';

const STATUS_STYLES: Record<FollowStatus, Omit<BadgeProps, 'label'>> = {
  waiting: { icon: 'satellite-variant' },
  locationNeeded: { icon: 'crosshairs-question' },
  noGps: { icon: 'crosshairs-off', tone: 'error' },
  approaching: { icon: 'map-marker-distance' },
  offTrack: { icon: 'alert', tone: 'error' },
  nearTrack: { icon: 'alert-outline', tone: 'warning' },
  onTrack: { icon: 'check-circle', tone: 'success' },
};

/** Beyond this the trip spans several days, and a clock time would mislead. */
const MAX_ARRIVAL_DURATION_S = 16 * 3600;

/** In a narrower row the estimates take a line of their own. */
const MIN_SINGLE_ROW_WIDTH = 340;

interface FollowStatusRowProps {
  session: FollowSession;
  durationS: number;
  isFlatEstimate: boolean;
}

export function FollowStatusRow({ session, durationS, isFlatEstimate }: FollowStatusRowProps) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();

  const [size, handleLayout] = useLayoutSize();
  const isNarrow = size !== null && size.width < MIN_SINGLE_ROW_WIDTH;
  const status = getFollowStatus(session, useLocationProblems().positionProblem);

  const duration = formatDuration(durationS);
  const estimates = [t(isFlatEstimate ? 'follow.flatTimeLeft' : 'follow.timeLeft', { duration })];
  const isUnderway = session.followPhase === 'following' && status !== 'noGps';
  if (isUnderway && session.lastFix && durationS <= MAX_ARRIVAL_DURATION_S) {
    estimates.push(
      t('follow.arrival', { time: formatTime(session.lastFix.timestamp + durationS * 1000) }),
    );
  }

  const estimatesText = (
    <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {estimates.join(' · ')}
    </Text>
  );
  return (
    <View onLayout={handleLayout}>
      <View style={styles.row}>
        <View style={styles.status}>
          <Badge {...STATUS_STYLES[status]} label={t(`follow.status.${status}`)} />
          {!isNarrow && estimatesText}
        </View>
        <AlertsButton />
        <StopButton />
      </View>
      {isNarrow && estimatesText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
