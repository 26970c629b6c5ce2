import { View } from '@react-pdf/renderer';
import { LIGHT_PALETTE } from '@riwaq/core';
import type { ReactNode } from 'react';
import { PdfRow } from '../../../pdf/PdfRow';
import { PdfText } from '../../../pdf/PdfText';

interface CountBarsProps {
  title: string;
  bars: { label: string; count: number; color: string }[];
}

/** Each bar shows its count's share of the total. */
export function CountBars({ title, bars }: CountBarsProps): ReactNode {
  const totalCount = bars.reduce((total, bar) => total + bar.count, 0);
  return (
    <View
      style={{
        flex: 1,
        padding: 12,
        gap: 5,
        borderRadius: 10,
        borderWidth: 0.5,
        borderColor: LIGHT_PALETTE.border,
      }}
    >
      <PdfText size={11} isBold>
        {title}
      </PdfText>
      {bars.map(({ label, count, color }) => (
        <PdfRow key={label} style={{ gap: 6 }}>
          <View style={{ width: 48 }}>
            <PdfText size={9} color={LIGHT_PALETTE.secondary}>
              {label}
            </PdfText>
          </View>
          <PdfRow
            style={{ flex: 1, height: 6, borderRadius: 3, backgroundColor: LIGHT_PALETTE.muted }}
          >
            {count > 0 && (
              <View
                style={{
                  width: `${(count / totalCount) * 100}%`,
                  minWidth: 6,
                  height: 6,
                  borderRadius: 3,
                  backgroundColor: color,
                }}
              />
            )}
          </PdfRow>
          <View style={{ width: 22 }}>
            <PdfText size={9} isBold align="end">
              {String(count)}
            </PdfText>
          </View>
        </PdfRow>
      ))}
    </View>
  );
}
