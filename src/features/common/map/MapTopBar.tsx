import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@ui/tokens';

interface MapTopBarProps {
  /** Spans the whole width, above the rest. */
  alert?: ReactNode;
  /** The column of round buttons at the right edge. */
  controls?: ReactNode;
  children: ReactNode;
  /** Reports how far down the screen the alert and the banners reach. */
  onHeightChange?: (height: number) => void;
}

export function MapTopBar({ alert, controls, children, onHeightChange }: MapTopBarProps) {
  const top = useSafeAreaInsets().top + spacing.sm;
  const [alertHeight, setAlertHeight] = useState(0);
  const [bannersHeight, setBannersHeight] = useState(0);

  useEffect(() => {
    onHeightChange?.(top + alertHeight + bannersHeight);
  }, [alertHeight, bannersHeight, onHeightChange, top]);

  return (
    <View style={[styles.bar, { top }]}>
      <View onLayout={({ nativeEvent }) => setAlertHeight(nativeEvent.layout.height)}>{alert}</View>
      <View style={styles.columns}>
        <View style={styles.mainColumn}>
          <View
            onLayout={({ nativeEvent }) => setBannersHeight(nativeEvent.layout.height)}
            style={styles.column}
          >
            {children}
          </View>
        </View>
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
    pointerEvents: 'box-none',
  },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  mainColumn: { flex: 1, pointerEvents: 'box-none' },
});
