import type { TextStyle } from 'react-native';

/** Android ignores `fontWeight` on a font loaded at run time, so each weight is its own family. */
export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  medium: 'AtkinsonHyperlegibleNext_500Medium',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
  extraBold: 'AtkinsonHyperlegibleNext_800ExtraBold',
};

const { regular, medium, bold, extraBold } = fontFamilies;

export const textVariants = {
  screenTitle: { fontFamily: extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  headline: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  largeFigure: { fontFamily: bold, fontSize: 32, lineHeight: 38, fontVariant: ['tabular-nums'] },
  figure: { fontFamily: bold, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
