import { MD3LightTheme } from 'react-native-paper';

import { darkTheme, lightTheme } from './theme';
import { darkColors, fixedColors, lightColors } from './tokens';

describe.each([
  { name: 'light', theme: lightTheme, tokens: lightColors },
  { name: 'dark', theme: darkTheme, tokens: darkColors },
])('$name theme', ({ theme, tokens }) => {
  test("sets every one of Paper's colour slots", () => {
    const { colors } = MD3LightTheme;

    expect(Object.keys(theme.colors).sort()).toEqual(Object.keys(colors).sort());
    expect(Object.keys(theme.colors.elevation)).toEqual(Object.keys(colors.elevation));
  });

  test("uses only the app's tokens", () => {
    const { elevation, ...colors } = theme.colors;
    const allowedColors = [...Object.values({ ...tokens, ...fixedColors }), 'transparent'];
    const usedColors = Object.values({ ...colors, ...elevation });

    expect(usedColors.filter((color) => !allowedColors.includes(color))).toEqual([]);
  });
});
