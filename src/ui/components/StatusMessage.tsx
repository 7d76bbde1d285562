import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { spacing } from '../tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tone';

interface StatusMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

/** The empty or error state of a whole screen or list. */
export function StatusMessage({ icon, tone, title, message, children }: StatusMessageProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingMessage({ message }: { message: string }) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.success} />
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.sm, textAlign: 'center' },
  message: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', marginTop: spacing.lg, gap: spacing.md },
});
