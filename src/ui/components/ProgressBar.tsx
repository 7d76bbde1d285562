import { View } from 'react-native';

import { createStylesHook } from '../theme';
import { radii } from '../tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  isPaused?: boolean;
}

export function ProgressBar({ label, progress, isPaused }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, isPaused && styles.pausedFill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
  fill: { height: 6, minWidth: 6, borderRadius: radii.full, backgroundColor: colors.success },
  pausedFill: { backgroundColor: colors.outline },
}));
