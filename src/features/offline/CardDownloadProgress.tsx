import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@features/app/appContext';
import { BadgeRow, type BadgeProps } from '@ui/components/Badge';
import { ProgressBar } from '@ui/components/ProgressBar';
import { Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';

import { useTrackRegions } from './useTrackRegions';

/** An unfinished download as a library card shows it. */
export function CardDownloadProgress({ trackId }: { trackId: string }) {
  const { t } = useTranslation();
  const { formatProgress } = useFormatter();
  const { saved, pending } = useTrackRegions(trackId);
  if (!pending || pending.state === 'complete') return null;

  const percent = formatProgress(pending.progress);
  const label = t(`offline.cardState.${pending.state}`, { percent });
  if (pending.state === 'failed') {
    const badge: BadgeProps = saved
      ? { icon: 'alert-circle-outline', label: t('offline.updateFailed') }
      : { icon: 'alert-circle', tone: 'error', label };
    return <BadgeRow badges={[badge]} />;
  }
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          label={t('offline.progressLabel')}
          progress={pending.progress}
          isPaused={pending.state !== 'downloading'}
        />
      </View>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: 2 },
  bar: { flex: 1, minWidth: 40 },
  label: { flexShrink: 1 },
});
