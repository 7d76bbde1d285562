import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { FLOATING_SHADOW, radii, TOUCH_TARGET_SIZE, type ColorName } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { background: null, foreground: 'textSecondary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'textPrimary' },
  selected: { background: 'selection', foreground: 'textPrimary' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  map: { background: 'mapControl', foreground: 'onMapControl' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface IconButtonProps {
  icon: IconName | ReactElement;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  iconColor?: ColorName;

  size?: number;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'plain', iconColor, size = TOUCH_TARGET_SIZE } = props;
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <View
      style={[
        styles.circle,
        background && { backgroundColor: colors[background] },
        variant === 'map' && styles.floating,
      ]}
    >
      <Touchable
        onPress={onPress}
        aria-label={label}
        style={styles.circle}
        contentStyle={[styles.content, { width: size, height: size }]}
      >
        {typeof icon === 'string' ? <Icon name={icon} color={iconColor ?? foreground} /> : icon}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full },
  floating: { boxShadow: FLOATING_SHADOW },
  content: { alignItems: 'center', justifyContent: 'center' },
});
