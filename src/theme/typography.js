import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_800ExtraBold } from '@expo-google-fonts/lexend/800ExtraBold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

export const FONT_ASSETS = {
  Lexend_600SemiBold,
  Lexend_800ExtraBold,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
};

export const FONTS = {
  display: 'Lexend_800ExtraBold',
  heading: 'Lexend_600SemiBold',
  body: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
};

export const MAX_FONT_SCALE = 2;

/** Larger styles grow less, or one long word would be wider than a small phone. */
export const MAX_FONT_SCALES_BY_VARIANT = { display: 1.4, title: 1.4, heading: 1.7 };

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.display, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONTS.heading, fontSize: 19, lineHeight: 25 },
  subheading: { fontFamily: FONTS.heading, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: FONTS.body, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: FONTS.body, fontSize: 15, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: FONTS.body, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 16 },
  caption: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};
