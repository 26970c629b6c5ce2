import { COLOR_THEME_NAMES, getThemeColors } from './colorThemes';
import { TONE_COLORS } from './theme';

const TEXT_COLOR_NAMES = ['text', 'secondary', 'primary', 'success', 'warning', 'danger', 'info'];
const FILL_COLOR_NAMES = ['background', 'surface', 'muted', 'primaryTint'];

const COLOR_PAIRS = [
  ...TEXT_COLOR_NAMES.flatMap(foreground =>
    FILL_COLOR_NAMES.map(background => ({ foreground, background })),
  ),
  ...Object.values(TONE_COLORS),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onSky', background: 'brandGradientStart' },
  { foreground: 'onSky', background: 'brandGradientEnd' },
];

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const value = parseInt(hexByte, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(COLOR_THEME_NAMES)('the %s theme', themeName => {
  it.each(['light', 'dark'])('has a text contrast of at least 4.5 when %s', colorScheme => {
    const colors = getThemeColors(themeName, colorScheme === 'dark');

    const failingPairs = COLOR_PAIRS.filter(
      ({ foreground, background }) =>
        calculateContrast(colors[foreground], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });
});
