import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@ui/components/Icon';
import { COMPACT_FONT_SCALE, Text } from '@ui/components/Text';
import { createStylesHook } from '@ui/theme';
import { FLOATING_SHADOW, MAIN_BUTTON_HEIGHT, radii, spacing } from '@ui/tokens';

interface MapBannerProps {
  icon: IconName;
  iconRotationDeg?: number;
  title: string;
  /** A figure at the end of the title's line. */
  value?: string;
  detail: string;
  trailing?: ReactNode;
}

/** A dark card over the top of the map. */
export function MapBanner({
  icon,
  iconRotationDeg,
  title,
  value,
  detail,
  trailing,
}: MapBannerProps) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon name={icon} color="onMapControl" rotationDeg={iconRotationDeg} />
      <View accessible style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            variant="bodyStrong"
            color="onMapControl"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {value && (
            <Text
              variant="bodyStrong"
              color="onMapControl"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {value}
            </Text>
          )}
        </View>
        <Text
          variant="secondary"
          color="onMapControlSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {detail}
        </Text>
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    minHeight: MAIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.mapControl,
    boxShadow: FLOATING_SHADOW,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  trailing: { marginVertical: -spacing.xs, marginHorizontal: -spacing.md },
}));
