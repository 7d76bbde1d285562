import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@features/app/appContext';
import { Icon, type IconName } from '@ui/components/Icon';
import { Text } from '@ui/components/Text';
import { spacing } from '@ui/tokens';

interface TrackFiguresProps {
  distanceM: number;
  gainM: number | null;
  lossM: number | null;
}

/** Distance, gain and loss on one line. */
export function TrackFigures({ distanceM, gainM, lossM }: TrackFiguresProps) {
  const { t } = useTranslation();
  const { formatDistance, formatElevation } = useFormatter();
  return (
    <View style={styles.row}>
      <Text variant="secondaryStrong">{formatDistance(distanceM)}</Text>
      <ElevationChange icon="arrow-up" label={t('figure.gain')} text={formatElevation(gainM)} />
      <ElevationChange icon="arrow-down" label={t('figure.loss')} text={formatElevation(lossM)} />
    </View>
  );
}

function ElevationChange({ icon, label, text }: { icon: IconName; label: string; text: string }) {
  return (
    <View style={styles.change}>
      <Icon name={icon} size={14} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" aria-label={`${label} ${text}`}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  change: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});
