import { TRACK_COLORS } from '@core/track/trackColors';

const LIGHTER_TINTS: Record<string, string> = {
  [TRACK_COLORS.orange]: '#FF7F4D',
  [TRACK_COLORS.red]: '#FF544D',
  [TRACK_COLORS.magenta]: '#EE68B8',
  [TRACK_COLORS.violet]: '#AA88F2',
  [TRACK_COLORS.blue]: '#5FA4F7',
  [TRACK_COLORS.teal]: '#35C2BF',
  [TRACK_COLORS.green]: '#68C26B',
};

/** Returns the colour in which to draw a track whose stored colour is `color`. */
export function getTrackTint(color: string, isOnDarkBackground: boolean): string {
  return isOnDarkBackground ? (LIGHTER_TINTS[color] ?? color) : color;
}
