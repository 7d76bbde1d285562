import { useEffect } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { useStores } from '@features/app/appContext';
import type { Toast } from '@state/toastStore';
import { Icon, type IconName } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { createStylesHook } from '@ui/theme';
import { FLOATING_SHADOW, radii, spacing, TOUCH_TARGET_SIZE } from '@ui/tokens';

/** Clears the tab bar and the screens' footers. */
const BOTTOM_OFFSET = 88;
const VISIBILITY_MS: Record<Toast['kind'], number> = { success: 3000, info: 6000, error: 7000 };

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard icon="check-circle" {...params} />,
  info: (params) => <ToastCard icon="information" {...params} />,
  error: (params) => <ToastCard icon="alert-circle" {...params} />,
};

export function ToastHost() {
  const { toasts, i18n } = useStores();
  const insets = useSafeAreaInsets();
  const toast = useStore(toasts, (state) => state.lastToast);

  useEffect(() => {
    if (!toast) return;
    toasts.getState().clearToast();
    const message = i18n.t(`toast.${toast.messageKey}`);
    ToastMessage.show({
      type: toast.kind,
      text1: message,
      visibilityTime: VISIBILITY_MS[toast.kind],
    });
    AccessibilityInfo.announceForAccessibility(message);
  }, [i18n, toast, toasts]);

  return (
    <ToastMessage
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

function ToastCard({
  icon,
  text1: message,
  isVisible,
}: ToastConfigParams<unknown> & { icon: IconName }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <Pressable
      role="status"
      aria-hidden={!isVisible}
      onPress={() => ToastMessage.hide()}
      style={styles.toast}
    >
      <Icon name={icon} size={20} color="onPrimary" />
      <Text variant="secondaryStrong" color="onPrimary" style={styles.message}>
        {message}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1 },
}));
