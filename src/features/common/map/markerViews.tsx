import { memo } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { createStylesHook } from '@ui/theme';
import { FLOATING_SHADOW, radii, spacing, TOUCH_TARGET_SIZE } from '@ui/tokens';

/** A marker is centred on its position, so a caption fills one half of a box twice as wide. */
const CAPTION_WIDTH = 140;
const CAPTION_GAP = 19;
const CAPTION_CHARACTER_WIDTH = 7;

/** Returns how far a caption reaches from its position. */
export function estimateCaptionWidth(text: string): number {
  return Math.min(CAPTION_WIDTH, CAPTION_GAP + spacing.md + text.length * CAPTION_CHARACTER_WIDTH);
}

interface PointMarkerProps {
  icon: IconName;
  label: string;
  /** The track's own points stand out from those of the map. */
  isProminent: boolean;
}

export const PointMarker = memo(function PointMarker({
  icon,
  label,
  isProminent,
}: PointMarkerProps) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.touchArea}>
      <View style={[styles.disc, isProminent && styles.prominentDisc]}>
        <Icon name={icon} size={15} color={isProminent ? 'onMapControl' : 'textSecondary'} />
      </View>
    </View>
  );
});

interface MarkerCaptionProps {
  text: string;
  side: 'left' | 'right';
  isProminent?: boolean;
}

export const MarkerCaption = memo(function MarkerCaption({
  text,
  side,
  isProminent,
}: MarkerCaptionProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.captionBox, side === 'left' ? styles.leftCaptionBox : styles.rightCaptionBox]}
    >
      <View style={[styles.caption, isProminent && styles.prominentCaption]}>
        <Text
          variant={isProminent ? 'secondaryStrong' : 'captionStrong'}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {text}
        </Text>
      </View>
    </View>
  );
});

export function CursorMarker() {
  return <View style={useStyles().cursor} />;
}

const useStyles = createStylesHook((colors) => ({
  touchArea: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 25,
    height: 25,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  prominentDisc: {
    width: 29,
    height: 29,
    borderWidth: 2,
    borderColor: colors.onMapControl,
    backgroundColor: colors.mapControl,
  },
  captionBox: {
    width: 2 * CAPTION_WIDTH,
    height: 44,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  leftCaptionBox: { alignItems: 'flex-end', paddingRight: CAPTION_WIDTH + CAPTION_GAP },
  rightCaptionBox: { alignItems: 'flex-start', paddingLeft: CAPTION_WIDTH + CAPTION_GAP },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  prominentCaption: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    boxShadow: FLOATING_SHADOW,
  },
  cursor: {
    width: 18,
    height: 18,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
}));
