import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

/** How far a panel covers the map above it, so that the map shows behind its round corners. */
export const PANEL_OVERLAP = radii.xl;

export function BottomPanel({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  return <View style={[useStyles().panel, style]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    marginTop: -PANEL_OVERLAP,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
}));
