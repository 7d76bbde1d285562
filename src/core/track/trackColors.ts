export const TRACK_COLORS = {
  orange: '#E8612C',
  red: '#D62F2F',
  magenta: '#C2338B',
  violet: '#7447C9',
  blue: '#1F6FD1',
  teal: '#0E8C8C',
  green: '#2F7D32',
} as const;

export type TrackColorName = keyof typeof TRACK_COLORS;

/** Returns the palette colour after `previousColor`, or the first one for the first track. */
export function getNextTrackColor(previousColor: string | undefined): string {
  const colors: string[] = Object.values(TRACK_COLORS);
  return colors[(colors.indexOf(previousColor ?? '') + 1) % colors.length]!;
}
