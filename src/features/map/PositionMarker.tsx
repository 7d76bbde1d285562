import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@ui/theme';
import { fixedColors } from '@ui/tokens';

const SIZE = 76;
const CONE_PATH = 'M0 0-17-32A36 36 0 0 1 17-32Z';

interface PositionMarkerProps {
  /** Clockwise from the top of the screen. */
  screenHeadingDeg: number | null;
  /** A position that is no longer updated turns grey. */
  isStale: boolean;
}

export function PositionMarker({ screenHeadingDeg, isStale }: PositionMarkerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const color = isStale ? colors.outline : colors.location;
  return (
    <View
      accessible
      role="img"
      aria-label={t('position.title')}
      style={{ width: SIZE, height: SIZE }}
    >
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {screenHeadingDeg !== null && !isStale && (
          <Path
            d={CONE_PATH}
            transform={`rotate(${screenHeadingDeg})`}
            fill={color}
            fillOpacity={0.38}
          />
        )}
        <Circle r={20} fill={color} fillOpacity={0.16} />
        <Circle r={9.5} fill={color} stroke={fixedColors.white} strokeWidth={3} />
      </Svg>
    </View>
  );
}
