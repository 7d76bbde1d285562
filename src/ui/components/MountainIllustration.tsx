import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { TRACK_COLORS } from '@core/track/trackColors';

import { useColors, useIsDarkTheme } from '../theme';
import { fixedColors, lightColors } from '../tokens';
import { buildContourPath } from './contourPaths';
import { useSvgId } from './useSvgId';

const CONTOUR_PATH = buildContourPath({
  centerX: 200,
  centerY: 125,
  ringCount: 9,
  ringSpacing: 14,
  aspectRatio: 1.6,
});

const TRAIL_PATH =
  'M128 212C178 210 238 202 241 186C244 166 168 174 170 153C172 134 224 138 221 124C219 110 198 106 198 94';

export function MountainIllustration({ height }: { height: number }) {
  const colors = useColors();
  const gradientId = useSvgId();
  const mountainColor = useIsDarkTheme() ? colors.surfaceRaised : colors.primary;
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 390 250">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="50%" r="50%">
            <Stop offset="0.6" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
          </RadialGradient>
        </Defs>
        <Path d={CONTOUR_PATH} fill="none" stroke={colors.divider} />
        <Rect x={-60} y={-25} width={510} height={300} fill={`url(#${gradientId})`} />
        <Circle cx={268} cy={40} r={22} fill={fixedColors.illustrationSun} />
        <Path d="M58 194 150 64 196 128 226 76 332 194Z" fill={fixedColors.illustrationHill} />
        <Path d="M104 194 196 30 304 194Z" fill={mountainColor} />
        <Path d="M196 30 229 80 210 69 198 82 187 70 169 78Z" fill={lightColors.surface} />
        <Path
          d={TRAIL_PATH}
          fill="none"
          stroke={lightColors.surface}
          strokeWidth={9}
          strokeLinecap="round"
        />
        <Path
          d={TRAIL_PATH}
          fill="none"
          stroke={TRACK_COLORS.orange}
          strokeWidth={5.5}
          strokeLinecap="round"
        />
        <Circle
          cx={128}
          cy={212}
          r={9}
          fill={lightColors.location}
          stroke={fixedColors.white}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}
