import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@ui/tokens';

interface MapTopBarProps {
  /** Spans the whole width, above the rest. */
  alert?: ReactNode;
  /** The column of round buttons at the right edge. */
  controls?: ReactNode;
  children: ReactNode;
}

export function MapTopBar({ alert, controls, children }: MapTopBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
      {alert}
      <View style={styles.columns}>
        <View style={[styles.column, styles.mainColumn]}>{children}</View>
        <View style={styles.column}>{controls}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  mainColumn: { flex: 1 },
});
