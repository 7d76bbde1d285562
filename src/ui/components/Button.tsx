import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../theme';
import { MAIN_BUTTON_HEIGHT, radii, spacing, TOUCH_TARGET_SIZE, type ColorName } from '../tokens';
import { Icon, type IconName } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'textPrimary' },
  destructive: { background: 'alertBackground', foreground: 'onAlert' },
  onAlert: { background: 'onAlert', foreground: 'alertBackground' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: ColorName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, icon, iconColor, variant = 'primary', isCompact, isDisabled } = props;
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        props.style,
      ]}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
    >
      {icon && <Icon name={icon} size={20} color={iconColor ?? foreground} />}
      <Text
        variant="bodyStrong"
        color={foreground}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Shows buttons side by side, and one above the other when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.rowButton} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.full, justifyContent: 'center', maxWidth: '100%' },
  disabled: { opacity: 0.4 },
  content: {
    minHeight: MAIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  compactContent: { minHeight: TOUCH_TARGET_SIZE },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowButton: { flexGrow: 1, minWidth: '40%' },
});
