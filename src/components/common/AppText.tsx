import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import {
  TEXT_VARIANTS,
  type AppTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';

const MAX_FONT_SCALE = 2;
/** At MAX_FONT_SCALE, one word of these variants would be wider than a phone's header. */
const LARGE_VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  largeTitle: 1.4,
  title: 1.4,
  subtitle: 1.7,
};

const NUMERIC_STYLE: TextStyle = { fontVariant: ['tabular-nums'], writingDirection: 'ltr' };

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** For times and amounts: tabular figures, always left to right. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align = 'start',
  isNumeric = false,
  style,
  ...props
}: AppTextProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[
        styles.variants[variant],
        styles.weights[weight ?? TEXT_VARIANTS[variant].weight],
        styles.colors[color],
        styles.alignments[align],
        isNumeric && NUMERIC_STYLE,
        style,
      ]}
    />
  );
}

function createStyleSheet<Name extends string, Value>(
  valuesByName: Record<Name, Value>,
  createStyle: (value: Value) => TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries<Value>(valuesByName).map(([name, value]) => [
    name,
    createStyle(value),
  ]);
  return StyleSheet.create(Object.fromEntries(entries));
}

/** Style sheets, because an inline style is processed again for every text that is rendered. */
function createStyles({ colors, fonts, textAlignments, isRightToLeft }: AppTheme) {
  return {
    variants: createStyleSheet(TEXT_VARIANTS, ({ fontSize, lineHeight, arabicLineHeight }) => ({
      fontSize,
      lineHeight: isRightToLeft ? arabicLineHeight : lineHeight,
    })),
    weights: createStyleSheet(fonts, fontFamily => ({ fontFamily })),
    colors: createStyleSheet(colors, color => ({ color })),
    alignments: createStyleSheet(textAlignments, textAlign => ({ textAlign })),
  };
}
