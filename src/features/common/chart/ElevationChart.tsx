import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { buildElevationChart, type DistanceRange } from '@core/chart/elevationChart';
import { MISSING_VALUE } from '@core/format/formatter';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { getTrackPosition } from '@core/track/trackQueries';
import { Text } from '@ui/components/Text';
import { createStylesHook } from '@ui/theme';
import { spacing } from '@ui/tokens';
import { useLayoutSize } from '@ui/useLayoutSize';

import { AXIS_HEIGHT, AXIS_WIDTH, ChartAxes } from './ChartAxes';
import { ChartCursor, ChartReadout, useCursorText } from './ChartCursor';
import { ChartProfile } from './ChartProfile';

const ACCESSIBILITY_STEP_COUNT = 20;

interface ElevationChartProps {
  track: PreparedTrack;
  /** Height of the plot, without the distance axis. */
  height: number;
  /** Defaults to the whole track. */
  range?: DistanceRange;
  /** The user's position. What lies before it is faded. */
  progressM?: number;
  /** The distance that the user has selected by touching the chart. */
  cursorM: number | null;
  onCursorChange: (distanceM: number) => void;
}

export function ElevationChart(props: ElevationChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (props.track.hasElevation) return <InteractiveChart {...props} />;
  return (
    <View style={styles.missing}>
      <Text variant="title" color="textSecondary">
        {MISSING_VALUE}
      </Text>
      <Text variant="secondary" color="textSecondary" style={styles.missingMessage}>
        {t('chart.noElevation')}
      </Text>
    </View>
  );
}

function InteractiveChart(props: ElevationChartProps) {
  const { track, height, range, progressM, cursorM, onCursorChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [plotSize, handleLayout] = useLayoutSize();
  const { fromM, toM } = range ?? { fromM: 0, toM: track.distanceM };
  const model = useMemo(
    () => plotSize && buildElevationChart(track, { fromM, toM }, plotSize),
    [track, fromM, toM, plotSize],
  );
  const cursor = cursorM === null ? null : getTrackPosition(track, cursorM);
  const cursorText = useCursorText(cursor);

  function selectAtTouch({ x }: { x: number }) {
    if (model) onCursorChange(model.distanceScale.invert(x - AXIS_WIDTH));
  }

  function stepCursor({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepM = (direction * (toM - fromM)) / ACCESSIBILITY_STEP_COUNT;
    onCursorChange(Math.max(fromM, Math.min(toM, (cursorM ?? progressM ?? fromM) + stepM)));
  }

  // A vertical move fails the pan, which leaves it to the scroll view around the chart.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('chart-pan')
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onUpdate(selectAtTouch),
    Gesture.Tap().runOnJS(true).onEnd(selectAtTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        accessible
        accessibilityRole="adjustable"
        aria-label={t('chart.label')}
        aria-valuetext={cursorText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepCursor}
        style={styles.chart}
      >
        <View onLayout={handleLayout} style={[styles.plot, { height }]}>
          {model && (
            <>
              <ChartProfile model={model} track={track} />
              {progressM !== undefined && (
                <>
                  <View style={[styles.travelled, { width: model.distanceScale(progressM) }]} />
                  <ChartCursor
                    model={model}
                    position={getTrackPosition(track, progressM)}
                    color="location"
                  />
                </>
              )}
              <ChartAxes model={model} />
              {cursor && <ChartCursor model={model} position={cursor} color="textPrimary" />}
              {cursor && <ChartReadout model={model} position={cursor} />}
            </>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { paddingLeft: AXIS_WIDTH, paddingBottom: AXIS_HEIGHT },
  plot: { pointerEvents: 'none' },
  travelled: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.surface,
    opacity: 0.6,
  },
  missing: { alignItems: 'center', paddingBottom: spacing.sm },
  missingMessage: { textAlign: 'center' },
}));
