import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Fix } from '@core/follow/fix';
import { formatCoordinates } from '@core/format/coordinateText';
import { useFormatter } from '@features/app/appContext';
import { Card } from '@ui/components/Card';
import { Sheet } from '@ui/components/Sheet';
import { Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';

export function CoordinatesSheet({ fix, onClose }: { fix: Fix; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDistance, formatTime } = useFormatter();
  const coordinates = formatCoordinates(fix, t('position.hemisphere', { returnObjects: true }));
  const details = [t('position.time', { time: formatTime(fix.timestamp) })];
  if (fix.accuracyM)
    details.push(t('position.accuracy', { distance: formatDistance(fix.accuracyM) }));

  return (
    <Sheet title={t('position.title')} onClose={onClose}>
      <View style={styles.content}>
        <Text color="textSecondary">{t('position.hint')}</Text>
        {(['decimal', 'sexagesimal'] as const).map((notation) => (
          <Card key={notation} style={styles.card}>
            <Text variant="label" color="textSecondary">
              {t(`position.${notation}`)}
            </Text>
            <Text
              selectable
              variant={notation === 'decimal' ? 'headline' : 'figure'}
              maxFontSizeMultiplier={1.2}
            >
              {`${coordinates[notation].lat}\n${coordinates[notation].lon}`}
            </Text>
          </Card>
        ))}
        <Text variant="secondary" color="textSecondary">
          {[...details, 'WGS 84'].join(' · ')}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  card: { padding: spacing.lg, gap: spacing.xs },
});
