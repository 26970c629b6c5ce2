import { getTextDirection, type Language, type Palette } from '@riwaq/core';
import { Platform } from 'react-native';
import { DEFAULT_COLOR_THEME, getThemeColors, type ThemeColors } from './colorThemes';

export type Spacing = 0 | 2 | 4 | 8 | 12 | 16 | 20 | 24 | 32;

export const GUTTER = 16;
export const WIDE_GUTTER = 32;
export const RADII = { tile: 12, control: 14, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** For text that cannot reflow or scroll away: headers, tabs, tiles and table cells. */
export const DENSE_MAX_FONT_SCALE = 1.4;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const FLOATING_SHADOW = '0 6px 20px rgba(23, 20, 46, 0.12)';

export type FontWeight = 'medium' | 'semibold' | 'bold' | 'extrabold';

/** Arabic letters reach further above and below the line. A shorter line cuts off their dots. */
export const TEXT_VARIANTS = {
  display: { fontSize: 52, lineHeight: 58, arabicLineHeight: 67, weight: 'extrabold' },
  largeTitle: { fontSize: 36, lineHeight: 46, arabicLineHeight: 57, weight: 'extrabold' },
  title: { fontSize: 26, lineHeight: 32, arabicLineHeight: 41, weight: 'extrabold' },
  subtitle: { fontSize: 20, lineHeight: 26, arabicLineHeight: 32, weight: 'bold' },
  heading: { fontSize: 17, lineHeight: 24, arabicLineHeight: 28, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 21, arabicLineHeight: 24, weight: 'medium' },
  caption: { fontSize: 13, lineHeight: 18, arabicLineHeight: 21, weight: 'medium' },
  label: { fontSize: 12, lineHeight: 16, arabicLineHeight: 19, weight: 'bold' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

// One family per weight: Android finds a font by file name and iOS by PostScript name.
const FONT_FAMILIES: Record<Language, Record<FontWeight, string>> = {
  en: {
    medium: 'Figtree-Medium',
    semibold: 'Figtree-SemiBold',
    bold: 'Figtree-Bold',
    extrabold: 'Figtree-ExtraBold',
  },
  ar: {
    medium: 'IBMPlexSansArabic-Medium',
    semibold: 'IBMPlexSansArabic-Bold',
    bold: 'IBMPlexSansArabic-Bold',
    extrabold: 'IBMPlexSansArabic-Bold',
  },
};

export const QURAN_FONT_FAMILY = 'AmiriQuran-Regular';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: keyof Palette; background: keyof Palette }> = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  neutral: { foreground: 'secondary', background: 'muted' },
};

export interface AppTheme {
  isDark: boolean;
  isRightToLeft: boolean;
  colors: ThemeColors;
  fonts: Record<FontWeight, string>;
  textAlignments: Record<'start' | 'center' | 'end', 'left' | 'center' | 'right'>;
}

export type ColorName = keyof AppTheme['colors'];

export function createTheme(
  isDark: boolean,
  language: Language,
  colorThemeName = DEFAULT_COLOR_THEME,
): AppTheme {
  const isRightToLeft = getTextDirection(language) === 'rtl';
  // Phones mirror `left` and `right` in a right-to-left layout. Browsers do not.
  const startsAtRight = isRightToLeft && Platform.OS === 'web';
  return {
    isDark,
    isRightToLeft,
    colors: getThemeColors(colorThemeName, isDark),
    fonts: FONT_FAMILIES[language],
    textAlignments: {
      start: startsAtRight ? 'right' : 'left',
      center: 'center',
      end: startsAtRight ? 'left' : 'right',
    },
  };
}
