import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  TEXT_VARIANTS,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** Arabic letters reach further above and below the line. */
const ARABIC_LINE_HEIGHT_FACTOR = 1.15;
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
  const theme = useAppTheme();
  const { fontSize, lineHeight, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const baseStyle: TextStyle = {
    fontSize,
    lineHeight: theme.isRightToLeft
      ? Math.round(lineHeight * ARABIC_LINE_HEIGHT_FACTOR)
      : lineHeight,
    fontFamily: theme.fonts[weight ?? defaultWeight],
    color: theme.colors[color],
    textAlign: theme.textAlignments[align],
  };
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? 1.2 : 2}
      {...props}
      style={[baseStyle, isNumeric && NUMERIC_STYLE, style]}
    />
  );
}
