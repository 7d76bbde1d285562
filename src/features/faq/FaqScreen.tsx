import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@features/navigation/useGoBack';
import { Section } from '@ui/components/Card';
import { Icon } from '@ui/components/Icon';
import { ScreenScrollView, StackScreen } from '@ui/components/Screen';
import { Text } from '@ui/components/Text';
import { Touchable } from '@ui/components/Touchable';
import { MAIN_BUTTON_HEIGHT, spacing } from '@ui/tokens';

export function FaqScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const entries = Object.entries(t('faq.entries', { returnObjects: true }));
  return (
    <StackScreen title={t('faq.title')} onBack={goBack}>
      <ScreenScrollView>
        <Section>
          {entries.map(([key, entry]) => (
            <FaqEntry key={key} {...entry} />
          ))}
        </Section>
      </ScreenScrollView>
    </StackScreen>
  );
}

function FaqEntry({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        contentStyle={styles.header}
      >
        <Text variant="bodyStrong" style={styles.question}>
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MAIN_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  question: { flex: 1 },
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
