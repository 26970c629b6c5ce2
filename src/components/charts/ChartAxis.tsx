import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { Column } from '../layout/Flex';
import type { AxisRange } from './lineChartLayout';

const GRID_FRACTIONS = [1, 0.5, 0];
/** Half a line of axis text, which is centred on its grid line. */
export const PLOT_INSET = 8;

interface AxisLabelsProps extends AxisRange {
  plotHeight: number;
  formatValue: (value: number) => string;
}

export function AxisLabels({ min, max, plotHeight, formatValue }: AxisLabelsProps): ReactNode {
  return (
    <Column aria-hidden justify="space-between" style={{ height: plotHeight + 2 * PLOT_INSET }}>
      {GRID_FRACTIONS.map(fraction => (
        <AppText
          key={fraction}
          isNumeric
          variant="label"
          weight="medium"
          color="secondary"
          align="end"
          maxFontSizeMultiplier={1.3}
        >
          {formatValue(min + (max - min) * fraction)}
        </AppText>
      ))}
    </Column>
  );
}

/** Fills the top `plotHeight` of its parent. */
export function GridLines({ plotHeight }: { plotHeight: number }): ReactNode {
  return (
    <Column justify="space-between" style={[styles.grid, { height: plotHeight }]}>
      {GRID_FRACTIONS.map(fraction => (
        <Divider key={fraction} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', top: 0, start: 0, end: 0 },
});
