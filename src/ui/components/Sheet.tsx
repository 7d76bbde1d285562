import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStylesHook } from '../theme';
import { radii, spacing, TRANSITION_MS } from '../tokens';
import { DragHandle } from './DragHandle';
import { Overlay } from './Overlay';
import { Text } from './Text';

const HIDDEN_OFFSET = 600;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Its header drags it down. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(HIDDEN_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withTiming(0, { duration: TRANSITION_MS }));
  }, [offset]);

  function slideOut() {
    offset.set(withTiming(HIDDEN_OFFSET, { duration: TRANSITION_MS }, () => scheduleOnRN(onClose)));
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) slideOut();
      else offset.set(withTiming(0, { duration: TRANSITION_MS }));
    });

  return (
    <Overlay label={title} onDismiss={slideOut}>
      <View style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
        <Animated.View style={[styles.sheet, offsetStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <DragHandle />
              <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  title: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
}));
