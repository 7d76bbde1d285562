import Svg, { G, Path } from 'react-native-svg';

import { useColors } from '@ui/theme';
import { darkColors } from '@ui/tokens';

/** Its red half points to the map's north. */
export function CompassNeedle({
  mapBearingDeg,
  isActive,
}: {
  mapBearingDeg: number;
  isActive: boolean;
}) {
  const colors = useColors();
  return (
    <Svg width={28} height={28} viewBox="-14 -14 28 28">
      <G transform={`rotate(${-mapBearingDeg})`}>
        <Path d="M0-13 5.5 0H-5.5Z" fill={darkColors.error} />
        <Path
          d="M0 13 5.5 0H-5.5Z"
          fill={isActive ? colors.onMapControlActive : colors.onMapControl}
        />
      </G>
    </Svg>
  );
}
