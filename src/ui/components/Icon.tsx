import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColors } from '../theme';
import type { ColorName } from '../tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  rotationDeg?: number;
}

export function Icon({ name, size = 24, color = 'textPrimary', rotationDeg }: IconProps) {
  const colors = useColors();
  const style = rotationDeg ? { transform: [{ rotate: `${rotationDeg}deg` }] } : undefined;
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      style={style}
      aria-hidden
    />
  );
}
