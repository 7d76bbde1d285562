import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import { darkColors, fixedColors, lightColors, type Colors } from './tokens';
import { fontFamilies } from './typography';

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.selection,
      onPrimaryContainer: colors.textPrimary,
      secondary: colors.success,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.selection,
      onSecondaryContainer: colors.textPrimary,
      tertiary: colors.warning,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.warningContainer,
      onTertiaryContainer: colors.textPrimary,
      error: colors.error,
      onError: colors.onPrimary,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.textPrimary,
      background: colors.background,
      onBackground: colors.textPrimary,
      surface: colors.surface,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.primary,
      inverseOnSurface: colors.onPrimary,
      inversePrimary: colors.selection,
      shadow: fixedColors.night,
      scrim: fixedColors.night,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surfaceRaised,
        level5: colors.surfaceRaised,
      },
    },
  };
}

export const lightTheme = createPaperTheme(MD3LightTheme, lightColors);
export const darkTheme = createPaperTheme(MD3DarkTheme, darkColors);

export function useIsDarkTheme(): boolean {
  return useTheme().dark;
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
