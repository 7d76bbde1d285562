import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TRACK_COLORS } from '@core/track/trackColors';
import { useFormatter } from '@features/app/appContext';
import type { PreviewPart } from '@state/import/importItem';
import { Card } from '@ui/components/Card';
import { Icon } from '@ui/components/Icon';
import { ListRow } from '@ui/components/ListRow';
import { TrackThumbnail } from '@ui/components/TrackThumbnail';
import { spacing } from '@ui/tokens';

interface PreviewPartRowProps {
  part: PreviewPart;
  isChecked: boolean;
  /** Absent when the row only reports whether the default import includes the part. */
  onToggle?: () => void;
}

export function PreviewPartRow({ part, isChecked, onToggle }: PreviewPartRowProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const details = [
    t(`import.preview.kind.${part.kind}`),
    formatDistance(part.statistics.distanceM),
  ];
  if (!onToggle) details.push(t(isChecked ? 'import.preview.included' : 'import.preview.excluded'));
  else if (part.duplicateTrackId) details.push(t('import.duplicate.title'));

  return (
    <Card style={styles.card}>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        leading={
          <TrackThumbnail outline={part.statistics.outline} color={TRACK_COLORS.orange} size={48} />
        }
        title={part.name}
        subtitle={details.join(' · ')}
        onPress={onToggle}
        trailing={
          onToggle && (
            <Icon
              name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isChecked ? 'success' : 'outline'}
            />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
