import { View } from 'react-native';

import type { ElevationChartModel } from '@core/chart/elevationChart';
import type { TrackPosition } from '@core/track/preparedTrack';
import { useFormatter } from '@features/app/appContext';
import { Text } from '@ui/components/Text';
import { createStylesHook, useColors } from '@ui/theme';
import { radii, spacing, type ColorName } from '@ui/tokens';

const DOT_SIZE = 14;

interface ChartPositionProps {
  model: ElevationChartModel;
  position: TrackPosition;
}

export function ChartCursor({ model, position, color }: ChartPositionProps & { color: ColorName }) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const x = model.distanceScale(position.distanceM);
  return (
    <>
      <View style={[styles.line, { left: x - 1, backgroundColor }]} />
      {position.eleM !== null && (
        <View
          style={[
            styles.dot,
            {
              left: x - DOT_SIZE / 2,
              top: model.elevationScale(position.eleM) - DOT_SIZE / 2,
              backgroundColor,
            },
          ]}
        />
      )}
    </>
  );
}

export function useCursorText(position: TrackPosition | null): string | undefined {
  const { formatDistance, formatElevation, formatPercent } = useFormatter();
  if (!position) return undefined;
  const parts = [formatDistance(position.distanceM), formatElevation(position.eleM)];
  if (position.gradePercent !== null) parts.push(formatPercent(position.gradePercent));
  return parts.join(' · ');
}

/** The cursor's figures, above the plot so that the finger does not hide them. */
export function ChartReadout({ model, position }: ChartPositionProps) {
  const styles = useStyles();
  const [, width = 0] = model.distanceScale.range();
  const x = model.distanceScale(position.distanceM);
  return (
    <View style={styles.readoutRow}>
      <View style={{ flexGrow: x }} />
      <View style={styles.readout}>
        <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
          {useCursorText(position)}
        </Text>
      </View>
      <View style={{ flexGrow: width - x }} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  readoutRow: { position: 'absolute', top: -20, left: 0, right: 0, flexDirection: 'row' },
  readout: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.primary,
  },
}));
