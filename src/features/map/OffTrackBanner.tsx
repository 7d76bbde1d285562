import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';

import { getCompassDirection } from '@core/geo/compass';
import { useFormatter, useSetting, useStores } from '@features/app/appContext';
import { Button } from '@ui/components/Button';
import { Icon } from '@ui/components/Icon';
import { COMPACT_FONT_SCALE, Text } from '@ui/components/Text';
import { createStylesHook } from '@ui/theme';
import { FLOATING_SHADOW, radii, spacing } from '@ui/tokens';

export function OffTrackBanner({ mapBearingDeg }: { mapBearingDeg: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { position, follow } = useStores();
  const { formatDistance } = useFormatter();
  const [alertsEnabled] = useSetting('alertsEnabled');
  const session = useStore(position, (state) => state.session);
  const isPositionCurrent = useStore(
    position,
    ({ gpsStatus }) => gpsStatus === 'good' || gpsStatus === 'weak',
  );
  const isOffTrack = session?.offTrack === true;

  // A live region would be read out again with every change of distance.
  useEffect(() => {
    if (isOffTrack) AccessibilityInfo.announceForAccessibility(t('follow.status.offTrack'));
  }, [isOffTrack, t]);

  if (!isOffTrack || !session.guidance) return null;
  const { distanceM, bearingDeg, isInGap } = session.guidance;
  const direction = t(`direction.${getCompassDirection(bearingDeg)}`);
  const directionText = t(isInGap ? 'alert.gapDirection' : 'alert.trackDirection', { direction });
  const isMuted = session.mutedAtDeviationM !== null;

  return (
    <View style={styles.banner}>
      <Icon name="navigation" size={32} color="onAlert" rotationDeg={bearingDeg - mapBearingDeg} />
      <View accessible role="alert" style={styles.texts}>
        <Text variant="title" color="onAlert" maxFontSizeMultiplier={1.15}>
          {t('alert.offTrackTitle', { distance: formatDistance(distanceM) })}
        </Text>
        <Text variant="secondary" color="onAlert" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {isPositionCurrent ? directionText : t('alert.lastKnown', { direction: directionText })}
        </Text>
      </View>
      {alertsEnabled && !isMuted && (
        <Button
          variant="onAlert"
          isCompact
          icon="bell-off-outline"
          label={t('alert.mute')}
          onPress={follow.getState().muteAlert}
          style={styles.muteButton}
        />
      )}
      {alertsEnabled && isMuted && (
        <View style={styles.mutedMark}>
          <Icon name="bell-off" size={20} color="onAlert" />
          <Text variant="captionStrong" color="onAlert" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('alert.muted')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.alertBackground,
    boxShadow: FLOATING_SHADOW,
  },
  texts: { flexGrow: 100, flexBasis: 170 },
  muteButton: { flexGrow: 1 },
  mutedMark: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
