import { memo } from 'react';
import { View } from 'react-native';

import { getAxisTicks, type ElevationChartModel } from '@core/chart/elevationChart';
import { joinQuantity } from '@core/format/formatter';
import { useFormatter } from '@features/app/appContext';
import { Text } from '@ui/components/Text';
import { createStylesHook } from '@ui/theme';

export const AXIS_WIDTH = 44;
export const AXIS_HEIGHT = 22;

const DISTANCE_LABEL_WIDTH = 64;

/** Grid lines over the plot, and the labels to its left and below it. */
export const ChartAxes = memo(function ChartAxes({ model }: { model: ElevationChartModel }) {
  const styles = useStyles();
  const { scale, formatNumber, formatShortNumber } = useFormatter();
  const [fromM = 0, toM = 0] = model.distanceScale.domain();
  const [, width = 0] = model.distanceScale.range();
  const [unit, unitM] =
    toM - fromM < scale.longM ? [scale.short, scale.shortM] : [scale.long, scale.longM];
  const distanceTicks = getAxisTicks(model.distanceScale, unitM, width < 260 ? 4 : 5);

  return (
    <>
      {getAxisTicks(model.elevationScale, scale.shortM, 3).map(({ value, position }) => (
        <View key={value} style={[styles.elevationTick, { top: position - 8 }]}>
          <View style={styles.elevationLabel}>
            <Text variant="caption" color="textSecondary" allowFontScaling={false}>
              {formatNumber(value)}
            </Text>
          </View>
          <View style={styles.gridLine} />
        </View>
      ))}
      {distanceTicks.map(({ value, position }, index) => {
        const label = formatShortNumber(value);
        const left = position - DISTANCE_LABEL_WIDTH / 2;
        const isAtEdge = position > width - DISTANCE_LABEL_WIDTH / 4;
        return (
          <View
            key={value}
            style={[styles.distanceTick, isAtEdge ? styles.lastDistanceTick : { left }]}
          >
            <Text variant="caption" color="textSecondary" allowFontScaling={false}>
              {index === distanceTicks.length - 1 ? joinQuantity({ value: label, unit }) : label}
            </Text>
          </View>
        );
      })}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  elevationTick: {
    position: 'absolute',
    left: -AXIS_WIDTH,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
  },
  elevationLabel: { width: AXIS_WIDTH, paddingRight: 7, alignItems: 'flex-end' },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.outline, opacity: 0.22 },
  distanceTick: {
    position: 'absolute',
    bottom: -AXIS_HEIGHT + 2,
    width: DISTANCE_LABEL_WIDTH,
    alignItems: 'center',
  },
  lastDistanceTick: { right: 0, alignItems: 'flex-end' },
}));
