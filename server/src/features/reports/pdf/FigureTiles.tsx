import { View } from '@react-pdf/renderer';
import { LIGHT_PALETTE, type ReportFigure } from '@riwaq/core';
import type { ReactNode } from 'react';
import { PdfRow } from '../../../pdf/PdfRow';
import { PdfText } from '../../../pdf/PdfText';

/** As tall as a line of the Arabic font, so that tiles in either font line up. */
const FIGURE_STYLE = { minHeight: 30, justifyContent: 'center' } as const;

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
            padding: 7,
            borderRadius: 10,
            backgroundColor: index === 0 ? primaryTint : background,
          }}
        >
          <View style={FIGURE_STYLE}>
            <PdfText size={20} isBold align="center" color={index === 0 ? primary : text}>
              {figure.text}
            </PdfText>
          </View>
          <PdfText size={9} align="center" color={secondary}>
            {figure.label}
          </PdfText>
        </View>
      ))}
    </PdfRow>
  );
}
