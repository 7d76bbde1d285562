import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinQuantity } from '@core/format/formatter';
import { MAX_THRESHOLD_M, MIN_THRESHOLD_M } from '@core/settings/settings';
import { useFormatter, useSetting } from '@features/app/appContext';
import { Text } from '@ui/components/Text';
import { useSelectionHaptic } from '@ui/haptics';
import { useColors } from '@ui/theme';
import { spacing, TOUCH_TARGET_SIZE } from '@ui/tokens';

/** The steps widen with the distance, so that half of the slider covers 20 to 100 m. */
const THRESHOLD_STEPS_M = [
  ...[MIN_THRESHOLD_M, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100],
  ...[125, 150, 175, 200, 250, 300, 350, 400, 450, MAX_THRESHOLD_M],
];

export function ThresholdSlider() {
  const { t } = useTranslation();
  const colors = useColors();
  const playHaptic = useSelectionHaptic();
  const { scale, formatNumber } = useFormatter();
  const [thresholdM, setThresholdM] = useSetting('thresholdM');
  // The slider owns its position while it is dragged; feeding the setting back would fight it.
  const [draggedFromIndex, setDraggedFromIndex] = useState<number | null>(null);
  const stepIndex = THRESHOLD_STEPS_M.findIndex((stepM) => stepM >= thresholdM);

  /** In steps of 5 of the short unit: 50 m is 165 ft, and 500 m reads better in feet than in miles. */
  function formatLength(lengthM: number): string {
    return joinQuantity({
      value: formatNumber(Math.round(lengthM / scale.shortM / 5) * 5),
      unit: scale.short,
    });
  }

  function selectStep(index: number) {
    const stepM = THRESHOLD_STEPS_M[Math.round(index)];
    if (stepM === undefined || stepM === thresholdM) return;
    playHaptic();
    setThresholdM(stepM);
  }

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text style={styles.title}>{t('alerts.threshold')}</Text>
        <Text variant="bodyStrong">{formatLength(thresholdM)}</Text>
      </View>
      <Slider
        accessibilityLabel={t('alerts.threshold')}
        accessibilityValue={{ text: formatLength(thresholdM) }}
        minimumValue={0}
        maximumValue={THRESHOLD_STEPS_M.length - 1}
        step={1}
        tapToSeek
        value={draggedFromIndex ?? stepIndex}
        onSlidingStart={() => setDraggedFromIndex(stepIndex)}
        onValueChange={selectStep}
        onSlidingComplete={() => setDraggedFromIndex(null)}
        minimumTrackTintColor={colors.success}
        maximumTrackTintColor={colors.divider}
        thumbTintColor={colors.success}
        style={styles.slider}
      />
      <View aria-hidden style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {formatLength(MIN_THRESHOLD_M)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatLength(MAX_THRESHOLD_M)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  title: { flex: 1 },
  slider: { height: TOUCH_TARGET_SIZE, marginVertical: -spacing.xs },
});
