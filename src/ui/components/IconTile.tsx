import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { radii } from '../tokens';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tone';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 40 }: IconTileProps) {
  const colors = useColors();
  const backgroundColor = colors[TONES[tone].background];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={TONES[tone].icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.md, alignItems: 'center', justifyContent: 'center' },
});
