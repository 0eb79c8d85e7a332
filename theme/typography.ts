import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold };

export const fontFamilies = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

/** Text follows the system's size setting up to this factor. */
export const MAX_FONT_SCALE = 2;
/** The limit for headings and for the pinned player. */
export const REDUCED_MAX_FONT_SCALE = 1.5;

const { medium, bold, extraBold } = fontFamilies;

export const textVariants = {
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: extraBold, fontSize: 22, lineHeight: 30, letterSpacing: -0.4 },
  subheading: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: extraBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: bold, fontSize: 13.5, lineHeight: 19 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: bold, fontSize: 12, lineHeight: 17, fontVariant: ['tabular-nums'] },
  /** Has no size: each use sets one that fits its container. */
  numeral: { fontFamily: extraBold },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
