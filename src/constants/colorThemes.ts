import { DARK_PALETTE, FIXED_COLORS, LIGHT_PALETTE, type Palette } from '@riwaq/core';

export const COLOR_THEME_NAMES = ['indigo', 'oasis', 'sandstone', 'damask'] as const;
export type ColorThemeName = (typeof COLOR_THEME_NAMES)[number];

/** Every other colour theme needs Premium. */
export const DEFAULT_COLOR_THEME: ColorThemeName = 'indigo';

export type ThemeColors = Palette & typeof FIXED_COLORS;

type ColorOverrides = Partial<Record<'shared' | 'light' | 'dark', Partial<ThemeColors>>>;

const COLOR_OVERRIDES: Record<ColorThemeName, ColorOverrides> = {
  indigo: {},
  oasis: {
    shared: { brandGradientStart: '#0B4744', brandGradientEnd: '#0F766E' },
    light: {
      background: '#F1F8F6',
      muted: '#E6F1EE',
      border: '#D9E9E5',
      text: '#0E2421',
      secondary: '#4A6561',
      primary: '#0B6E69',
      primaryTint: '#D9F1EE',
    },
    dark: {
      background: '#071715',
      surface: '#0F2623',
      muted: '#173430',
      border: '#1F403B',
      text: '#EEFBF8',
      secondary: '#9BBAB4',
      primary: '#6ADBCF',
      primaryTint: '#12433E',
      onPrimary: '#05201D',
    },
  },
  sandstone: {
    shared: { brandGradientStart: '#66290F', brandGradientEnd: '#B04E1B' },
    light: {
      background: '#FAF5EE',
      muted: '#F4ECE1',
      border: '#ECE0D1',
      text: '#2B1C10',
      secondary: '#6E5A49',
      primary: '#A3440F',
      primaryTint: '#FBE8D9',
    },
    dark: {
      background: '#19110B',
      surface: '#281C13',
      muted: '#36271B',
      border: '#443224',
      text: '#FCF5EC',
      secondary: '#C4AE99',
      primary: '#F7AC78',
      primaryTint: '#4D2A14',
      onPrimary: '#271205',
    },
  },
  damask: {
    shared: { brandGradientStart: '#5C1449', brandGradientEnd: '#B02670' },
    light: {
      background: '#FCF4F8',
      muted: '#F7EAF1',
      border: '#F0DEE8',
      text: '#2C1123',
      secondary: '#735568',
      primary: '#A41F69',
      primaryTint: '#FBE3F0',
    },
    dark: {
      background: '#1A0B15',
      surface: '#2A1423',
      muted: '#391D30',
      border: '#48263D',
      text: '#FEF2F9',
      secondary: '#C8A4BA',
      primary: '#F79BCE',
      primaryTint: '#521B3E',
      onPrimary: '#2A0A1D',
    },
  },
};

export function getThemeColors(themeName: ColorThemeName, isDark: boolean): ThemeColors {
  const { shared, light, dark } = COLOR_OVERRIDES[themeName];
  const palette = isDark ? { ...DARK_PALETTE, ...dark } : { ...LIGHT_PALETTE, ...light };
  return { ...FIXED_COLORS, ...palette, ...shared };
}
