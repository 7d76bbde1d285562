import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { Icon, type IconName } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { TONES, type Tone } from './tone';

export interface BadgeProps {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function Badge({ icon, label, tone = 'neutral' }: BadgeProps) {
  const colors = useColors();
  const toneColors = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[toneColors.background] }]}>
      <Icon name={icon} size={14} color={toneColors.icon} />
      <Text
        variant="captionStrong"
        color={toneColors.text}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ badges }: { badges: BadgeProps[] }) {
  return (
    <View style={styles.row}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
