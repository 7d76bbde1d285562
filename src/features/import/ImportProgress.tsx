import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormatter } from '@features/app/appContext';
import type { ImportStage } from '@state/import/importItem';
import { ProgressBar } from '@ui/components/ProgressBar';
import { Text } from '@ui/components/Text';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';

type UnfinishedStage = Extract<ImportStage, { status: 'queued' | 'running' }>;

export function isUnfinished(stage: ImportStage): stage is UnfinishedStage {
  return stage.status === 'queued' || stage.status === 'running';
}

export function ImportProgress({ stage }: { stage: UnfinishedStage }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatProgress } = useFormatter();
  const label = t(`import.step.${stage.status === 'queued' ? 'queued' : stage.step}`);
  const progress = stage.status === 'queued' ? 0 : stage.progress;
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        {progress === null ? (
          <ActivityIndicator color={colors.success} />
        ) : (
          <Text variant="secondaryStrong">{formatProgress(progress)}</Text>
        )}
      </View>
      <ProgressBar label={label} progress={progress ?? 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
