import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme';
import { MAIN_BUTTON_HEIGHT, spacing } from '../tokens';
import { HeaderContours } from './HeaderContours';
import { IconButton } from './IconButton';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface TabScreenProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, action, children }: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <HeaderContours />
      <View style={[styles.header, styles.tabHeader]}>
        <Text
          role="heading"
          variant="screenTitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

interface StackScreenProps {
  title: string;
  /** A modal screen shows a cross in place of the back arrow. */
  isModal?: boolean;
  onBack: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({ title, isModal, onBack, footer, children }: StackScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <HeaderContours />
      <View style={styles.header}>
        <IconButton
          variant="secondary"
          icon={isModal ? 'close' : 'arrow-left'}
          label={isModal ? t('common.close') : t('common.back')}
          onPress={onBack}
        />
        <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      </View>
      <View style={styles.body}>{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {children}
    </View>
  );
}

export function ScreenScrollView({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: MAIN_BUTTON_HEIGHT + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  tabHeader: { paddingLeft: spacing.lg + spacing.xs },
  title: { flex: 1 },
  body: { flex: 1 },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  scrollContent: { flexGrow: 1, paddingHorizontal: spacing.lg, gap: spacing.md },
}));
