import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useColors } from '../theme';
import { TRANSITION_MS } from '../tokens';
import { useAndroidBack } from '../useAndroidBack';
import { useRegisterOverlay } from './OverlayHost';

interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Dims the app under a sheet or dialog. It is a portal and not a native modal, so toasts stay on
 * top. It is hidden while another screen covers its own.
 */
export function Overlay({ label, onDismiss, children }: OverlayProps) {
  const { t } = useTranslation();
  const { scrim } = useColors();
  const isFocused = useIsFocused();
  useAndroidBack(isFocused, onDismiss);
  useRegisterOverlay(isFocused);

  if (!isFocused) return null;
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={styles.overlay}
      >
        <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onDismiss}
            style={[styles.scrim, { backgroundColor: scrim }]}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  scrim: { flex: 1 },
});
