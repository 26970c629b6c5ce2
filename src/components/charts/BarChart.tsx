import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { TONE_COLORS, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Column, Row } from '../layout/Flex';
import { calculateAxisMaximum } from './calculateAxisMaximum';
import { AxisLabels, GridLines, PLOT_INSET } from './ChartAxis';

const MIN_BAR_HEIGHT = 3;

interface ChartBar {
  /** Unique in the chart, and read by screen readers: "Thursday 7 January". */
  name: string;
  /** Shown below the bar: "Thu". When there are many bars, label only some. */
  label?: string;
  value: number;
  /** Once any bar is highlighted, the others are drawn lighter. */
  isHighlighted?: boolean;
}

interface BarChartProps {
  accessibilityLabel: string;
  bars: ChartBar[];
  formatValue: (value: number) => string;
  plotHeight?: number;
  tone?: Tone;
}

export function BarChart({
  accessibilityLabel,
  bars,
  formatValue,
  plotHeight = 160,
  tone = 'primary',
}: BarChartProps): ReactNode {
  const { colors } = useAppTheme();
  const axisMaximum = calculateAxisMaximum(Math.max(0, ...bars.map(bar => bar.value)));
  const hasHighlight = bars.some(bar => bar.isHighlighted);

  function renderBar({ name, label, value, isHighlighted }: ChartBar): ReactNode {
    const height = Math.max(MIN_BAR_HEIGHT, (value / axisMaximum) * plotHeight);
    return (
      <Column
        key={name}
        accessible
        role="img"
        aria-label={`${name}: ${formatValue(value)}`}
        isExpanded
        align="center"
        gap={8}
      >
        <View style={[styles.barSlot, { height: plotHeight }]}>
          <Svg width="100%" height={height}>
            <Rect
              width="100%"
              height={height}
              rx={4}
              fill={value > 0 ? colors[TONE_COLORS[tone].foreground] : colors.border}
              opacity={hasHighlight && !isHighlighted ? 0.55 : 1}
            />
          </Svg>
        </View>
        <AppText
          variant="label"
          weight={isHighlighted ? 'bold' : 'medium'}
          color={isHighlighted ? 'text' : 'secondary'}
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.barLabel}
        >
          {label}
        </AppText>
      </Column>
    );
  }

  return (
    <Row role="group" aria-label={accessibilityLabel} align="flex-start">
      <AxisLabels min={0} max={axisMaximum} plotHeight={plotHeight} formatValue={formatValue} />
      <Row isExpanded align="flex-start" gap={0} style={styles.plot}>
        <GridLines plotHeight={plotHeight} />
        {bars.map(renderBar)}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { marginTop: PLOT_INSET },
  barSlot: { width: '64%', maxWidth: 44, justifyContent: 'flex-end' },
  // Wider than a narrow bar's column, over which it stays centred.
  barLabel: { width: 56 },
});
