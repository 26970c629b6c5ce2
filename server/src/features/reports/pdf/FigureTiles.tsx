import { View } from '@react-pdf/renderer';
import { LIGHT_PALETTE, type ReportFigure } from '@riwaq/core';
import type { ReactNode } from 'react';
import { PdfRow } from '../../../pdf/PdfRow';
import { PdfText } from '../../../pdf/PdfText';

/** The first figure is the headline. */
export function FigureTiles({ figures }: { figures: ReportFigure[] }): ReactNode {
  const { primary, primaryTint, background, text, secondary } = LIGHT_PALETTE;
  return (
    <PdfRow style={{ gap: 8, alignItems: 'stretch' }}>
      {figures.map((figure, index) => (
        <View
          key={figure.label}
          style={{
            flex: 1,
            padding: 10,
            borderRadius: 10,
            backgroundColor: index === 0 ? primaryTint : background,
          }}
        >
          <PdfText size={20} isBold align="center" color={index === 0 ? primary : text}>
            {figure.text}
          </PdfText>
          <PdfText size={9} align="center" color={secondary}>
            {figure.label}
          </PdfText>
        </View>
      ))}
    </PdfRow>
  );
}
