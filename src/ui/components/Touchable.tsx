import type { ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useColors } from '../theme';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** The shape and background, which also clip the press feedback. */
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({ onPress, contentStyle, children, ...props }: TouchableProps) {
  const { ripple } = useColors();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={ripple}
      underlayColor={ripple}
      onPress={() => onPress()}
      {...props}
    >
      <View style={contentStyle}>{children}</View>
    </TouchableRipple>
  );
}
