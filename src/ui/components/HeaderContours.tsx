import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useColors } from '../theme';
import { buildContourPath } from './contourPaths';
import { useSvgId } from './useSvgId';

const WIDTH = 390;
const HEIGHT = 170;

const CONTOUR_PATH = buildContourPath({
  centerX: 338,
  centerY: 20,
  ringCount: 13,
  ringSpacing: 15,
  aspectRatio: 1.45,
});

/** Contour lines that fade out below a screen's title. Render it before the screen's content. */
export const HeaderContours = memo(function HeaderContours() {
  const colors = useColors();
  const gradientId = useSvgId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.3" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.95" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Path d={CONTOUR_PATH} fill="none" stroke={colors.divider} strokeOpacity={0.7} />
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
