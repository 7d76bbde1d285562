import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useStores } from '@features/app/appContext';
import { Button } from '@ui/components/Button';
import { Icon } from '@ui/components/Icon';
import { MountainIllustration } from '@ui/components/MountainIllustration';
import { Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';
import { useLayoutSize } from '@ui/useLayoutSize';

const TEXT_AND_BUTTONS_HEIGHT = 320;

export function EmptyLibrary({ onImport }: { onImport: () => void }) {
  const { t } = useTranslation();
  const { imports } = useStores();
  const [size, handleLayout] = useLayoutSize();
  const freeHeight = (size?.height ?? Infinity) - TEXT_AND_BUTTONS_HEIGHT;
  return (
    <ScrollView onLayout={handleLayout} contentContainerStyle={styles.content}>
      <MountainIllustration height={Math.max(96, Math.min(250, freeHeight))} />
      <View style={styles.body}>
        <Text role="heading" variant="headline" style={styles.centered}>
          {t('library.empty.title')}
        </Text>
        <Text color="textSecondary" style={[styles.centered, styles.message]}>
          {t('library.empty.message')}
        </Text>
        <Button icon="tray-arrow-down" label={t('library.empty.import')} onPress={onImport} />
        <Button
          variant="secondary"
          icon="hiking"
          label={t('library.empty.trySample')}
          onPress={imports.getState().importSample}
        />
        <Text variant="caption" color="textSecondary" style={styles.centered}>
          <Icon name="lock-outline" size={13} color="textSecondary" /> {t('library.empty.privacy')}
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.lg, gap: spacing.sm },
  body: { paddingHorizontal: spacing.xxl, gap: spacing.md },
  centered: { textAlign: 'center' },
  message: { marginTop: -spacing.xs, marginBottom: spacing.md },
});
