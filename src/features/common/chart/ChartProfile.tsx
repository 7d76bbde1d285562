import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ElevationChartModel } from '@core/chart/elevationChart';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { getTrackPosition } from '@core/track/trackQueries';
import { useColors } from '@ui/theme';
import { GRADE_COLORS } from '@ui/tokens';

const MIN_WAYPOINT_SPACING = 14;
const EDGE_MARGIN = 5;

interface ChartProfileProps {
  model: ElevationChartModel;
  track: PreparedTrack;
}

/** The part of the chart that does not change with the position or the cursor. */
export const ChartProfile = memo(function ChartProfile({ model, track }: ChartProfileProps) {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%">
      {model.bands.map(({ areaPath, gradeClass }, index) => (
        <Path
          key={index}
          d={areaPath}
          fill={GRADE_COLORS[gradeClass]}
          fillOpacity={gradeClass === 0 ? 0.45 : 0.85}
        />
      ))}
      <Path
        d={model.linePath}
        fill="none"
        stroke={colors.textPrimary}
        strokeWidth={1.75}
        strokeLinejoin="round"
      />
      {getWaypointDots(model, track).map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={3.5}
          fill={colors.surface}
          stroke={colors.textPrimary}
          strokeWidth={1.75}
        />
      ))}
    </Svg>
  );
});

function getWaypointDots(model: ElevationChartModel, track: PreparedTrack) {
  const [, width = 0] = model.distanceScale.range();
  const dots: { x: number; y: number }[] = [];
  let minX = EDGE_MARGIN;
  for (const { distanceM } of track.waypointPasses) {
    const x = model.distanceScale(distanceM);
    if (x < minX || x > width - EDGE_MARGIN) continue;
    const { eleM } = getTrackPosition(track, distanceM);
    if (eleM === null) continue;
    dots.push({ x, y: model.elevationScale(eleM) });
    minX = x + MIN_WAYPOINT_SPACING;
  }
  return dots;
}
