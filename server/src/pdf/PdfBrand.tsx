import { Path, Rect, Svg } from '@react-pdf/renderer';
import { FIXED_COLORS, LIGHT_PALETTE, LOGO } from '@riwaq/core';
import { useContext, type ReactNode } from 'react';
import { PdfLanguageContext } from './pdfLanguage';
import { PdfRow } from './PdfRow';
import { PdfText } from './PdfText';

const APP_NAMES = { en: 'Riwaq', ar: 'رواق' };

export function PdfBrand({ size = 14 }: { size?: number }): ReactNode {
  return (
    <PdfRow style={{ gap: size / 3 }}>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} ry={22} fill={LIGHT_PALETTE.primary} />
        <Path d={LOGO.archPath} fill="none" stroke={FIXED_COLORS.onSky} strokeWidth={5.5} />
        <Path d={LOGO.crescentPath} fill={FIXED_COLORS.gold} />
      </Svg>
      <PdfText size={size * 0.65} isBold>
        {APP_NAMES[useContext(PdfLanguageContext)]}
      </PdfText>
    </PdfRow>
  );
}
