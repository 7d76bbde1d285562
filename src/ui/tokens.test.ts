import { TRACK_COLORS } from '@core/track/trackColors';

import { TONES } from './components/tone';
import { darkColors, fixedColors, lightColors, type ColorName } from './tokens';
import { getTrackTint } from './trackTint';

type ColorPair = [foreground: ColorName, background: ColorName];

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TONE_BACKGROUNDS = Object.values(TONES).map(({ background }) => background);

const TEXT_PAIRS = [
  ...listPairs(['textPrimary', 'textSecondary'], ['background', 'surface', ...TONE_BACKGROUNDS]),
  ...listPairs(['textPrimary'], ['surfaceRaised']),
  ...listPairs(['error'], ['background', 'surface']),
  ...listPairs(['onPrimary'], ['primary']),
  ...listPairs(['onAlert'], ['alertBackground']),
  ...listPairs(['onMapControl', 'onMapControlSecondary'], ['mapControl']),
];

const GRAPHIC_PAIRS = [
  ...Object.values(TONES).flatMap(({ icon, background }) =>
    listPairs([icon], [background, 'surface']),
  ),
  ...listPairs(['outline', 'success'], ['background', 'surface']),
  ...listPairs(['success', 'error'], ['surfaceVariant']),
  ...listPairs(['location'], ['surface', 'mapBackground']),
  ...listPairs(['onMapControlActive'], ['mapControl']),
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function getContrast(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test('computes the published contrast of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each([
  { theme: 'light', colors: lightColors, casing: fixedColors.white },
  { theme: 'dark', colors: darkColors, casing: fixedColors.night },
])('$theme theme', ({ theme, colors, casing }) => {
  function listPairsBelow(pairs: ColorPair[], minContrast: number): ColorPair[] {
    return pairs.filter(
      ([first, second]) => getContrast(colors[first], colors[second]) < minContrast,
    );
  }

  test('gives text a contrast of 4.5', () => {
    expect(listPairsBelow(TEXT_PAIRS, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('gives icons and controls a contrast of 3', () => {
    expect(listPairsBelow(GRAPHIC_PAIRS, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });

  test.each(Object.entries(TRACK_COLORS))(
    'gives the %s track a contrast of 3 with cards, its casing and its check mark',
    (_name, color) => {
      const tint = getTrackTint(color, theme === 'dark');

      for (const adjacentColor of [colors.surface, casing, colors.onPrimary]) {
        expect(getContrast(tint, adjacentColor)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
      }
    },
  );
});
