import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { RADII, TONE_COLORS, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Column, Row } from '../layout/Flex';

const SIZE = 116;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 2;

interface ChartSegment {
  /** Unique in the chart. */
  label: string;
  value: number;
  tone: Tone;
}

interface DonutChartProps {
  segments: ChartSegment[];
  formatValue: (value: number) => string;
  /** Names the total in the centre. */
  totalLabel: string;
  legendTitle: string;
}

function sumValues(segments: ChartSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.value, 0);
}

/** The ring is decorative: the legend beside it states every value. */
export function DonutChart({
  segments,
  formatValue,
  totalLabel,
  legendTitle,
}: DonutChartProps): ReactNode {
  const { colors } = useAppTheme();
  const total = sumValues(segments);
  const drawnSegments = segments.filter(segment => segment.value > 0);
  const gap = drawnSegments.length > 1 ? SEGMENT_GAP : 0;
  const toArcLength = (value: number): number => (CIRCUMFERENCE * value) / total;

  return (
    <Row gap={20} justify="center" isWrapping>
      <Column gap={0} justify="center" style={styles.ring}>
        <View aria-hidden style={styles.drawing}>
          <Svg width={SIZE} height={SIZE}>
            {drawnSegments.map(({ label, value, tone }, index) => (
              <Circle
                key={label}
                cx={SIZE / 2}
                cy={SIZE / 2}
                r={RADIUS}
                fill="none"
                stroke={colors[TONE_COLORS[tone].foreground]}
                strokeWidth={STROKE_WIDTH}
                strokeDasharray={[Math.max(1, toArcLength(value) - gap), CIRCUMFERENCE]}
                strokeDashoffset={-toArcLength(sumValues(drawnSegments.slice(0, index)))}
              />
            ))}
          </Svg>
        </View>
        <AppText
          variant="heading"
          weight="extrabold"
          align="center"
          isNumeric
          maxFontSizeMultiplier={1.2}
        >
          {formatValue(total)}
        </AppText>
        <AppText
          variant="label"
          weight="medium"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {totalLabel}
        </AppText>
      </Column>
      <Column gap={8} style={styles.legend}>
        <AppText variant="caption" weight="bold">
          {legendTitle}
        </AppText>
        {segments.map(({ label, value, tone }) => (
          <Row key={label}>
            <View
              style={[styles.swatch, { backgroundColor: colors[TONE_COLORS[tone].foreground] }]}
            />
            <AppText variant="caption" color="secondary" style={styles.legendLabel}>
              {label}
            </AppText>
            <AppText variant="caption" weight="bold" isNumeric>
              {formatValue(value)}
            </AppText>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE },
  // A circle's stroke starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  legend: { flexGrow: 1, flexBasis: 110 },
  legendLabel: { flex: 1 },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
});
