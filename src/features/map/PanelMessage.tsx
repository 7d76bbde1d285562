import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomPanel } from '@features/common/BottomPanel';
import { COMPACT_FONT_SCALE, Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';

interface PanelMessageProps {
  leading: ReactNode;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function PanelMessage({ leading, title, message, children }: PanelMessageProps) {
  return (
    <BottomPanel style={styles.panel}>
      <View style={styles.header}>
        {leading}
        <View style={styles.texts}>
          <Text role="heading" variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </Text>
          {message && (
            <Text
              variant="secondary"
              color="textSecondary"
              numberOfLines={4}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.lg, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
