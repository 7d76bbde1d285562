import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useSelectionHaptic } from '../haptics';
import { createStylesHook } from '../theme';
import { radii, TRANSITION_MS } from '../tokens';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is easy to hit with gloves. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const playHaptic = useSelectionHaptic();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playHaptic();
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radii.full, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.success },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.surface },
}));
