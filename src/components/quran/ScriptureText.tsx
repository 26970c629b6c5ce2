import type { ReactNode } from 'react';
import { QURAN_FONT_FAMILY } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText, type AppTextProps } from '../common/AppText';

/** Amiri Quran's ascent plus descent, in em. A phone clips stacked vowel marks on a shorter line. */
const LINE_HEIGHT_FACTOR = 2.45;

interface ScriptureTextProps extends Omit<AppTextProps, 'variant' | 'weight' | 'align'> {
  fontSize: number;
  isCentered?: boolean;
}

/** Vowelled Arabic, which reads from the right in every interface language. */
export function ScriptureText({
  fontSize,
  isCentered = false,
  style,
  ...props
}: ScriptureTextProps): ReactNode {
  const rightAlignment = useAppTheme().isRightToLeft ? 'start' : 'end';
  return (
    <AppText
      accessibilityLanguage="ar"
      align={isCentered ? 'center' : rightAlignment}
      {...props}
      style={[
        {
          fontFamily: QURAN_FONT_FAMILY,
          fontSize,
          lineHeight: Math.ceil(fontSize * LINE_HEIGHT_FACTOR),
          writingDirection: 'rtl',
        },
        style,
      ]}
    />
  );
}
