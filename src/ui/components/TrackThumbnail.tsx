import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { TrackOutline } from '@core/track/track';

import { useColors, useIsDarkTheme } from '../theme';
import { radii } from '../tokens';
import { getTrackTint } from '../trackTint';
import { buildContourPath } from './contourPaths';

// The outline fills 0 to 100 on its longer axis; the view box adds a margin around it.
const MARGIN = 16;
const VIEW_BOX_SIZE = 100 + 2 * MARGIN;

const CONTOUR_PATH = buildContourPath({
  centerX: 84,
  centerY: 8,
  ringCount: 9,
  ringSpacing: 15,
  aspectRatio: 1.3,
});

interface TrackThumbnailProps {
  outline: TrackOutline;
  color: string;
  size: number;
  isReversed?: boolean;
}

export const TrackThumbnail = memo(function TrackThumbnail(props: TrackThumbnailProps) {
  const { outline, color, size, isReversed } = props;
  const colors = useColors();
  const tint = getTrackTint(color, useIsDarkTheme());
  const path = outline.map((coordinates) => `M${coordinates.join(' ')}`).join('');
  const [startX, startY] = (isReversed ? outline.at(-1)?.slice(-2) : outline[0]) ?? [];
  const lineWidth = (Math.min(4, 1.5 + size / 60) * VIEW_BOX_SIZE) / size;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radii.md,
        overflow: 'hidden',
        backgroundColor: colors.surfaceVariant,
      }}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={CONTOUR_PATH} stroke={colors.divider} strokeWidth={lineWidth / 3.5} />
          <Path d={path} stroke={colors.surface} strokeWidth={lineWidth * 1.9} />
          <Path d={path} stroke={tint} strokeWidth={lineWidth} />
        </G>
        <Circle
          cx={startX}
          cy={startY}
          r={lineWidth * 1.4}
          fill={colors.textPrimary}
          stroke={colors.surface}
          strokeWidth={lineWidth / 2}
        />
      </Svg>
    </View>
  );
});
