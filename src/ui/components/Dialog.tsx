import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme';
import { radii, spacing } from '../tokens';
import { ButtonRow } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, onClose, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onDismiss={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <View style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that loses something. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  function confirmAndClose() {
    onClose();
    onConfirm();
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <ButtonRow
        buttons={[
          { label: t('common.cancel'), variant: 'secondary', isCompact: true, onPress: onClose },
          {
            label: confirmLabel,
            variant: 'destructive',
            isCompact: true,
            onPress: confirmAndClose,
          },
        ]}
      />
    </Dialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    flexShrink: 1,
    margin: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.xl, gap: spacing.lg },
}));
