import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { AppText } from '../common/AppText';
import { Row } from '../layout/Flex';
import { AxisLabels, GridLines, PLOT_INSET } from './ChartAxis';
import { listLabelIndexes, type AxisRange } from './lineChartLayout';

const LABEL_WIDTH = 64;
/** The space beside the first and last points, over which their labels stay centred. */
const SIDE_INSET = 18;

export interface ChartPoint {
  /** Read by screen readers: "Thursday 7 January". */
  name: string;
  /** Shown below the point if there is room: "7 Jan". */
  label: string;
  value: number;
}

interface LineChartProps {
  /** At least two, evenly spaced. The last is marked. */
  points: ChartPoint[];
  axis: AxisRange;
  formatValue: (value: number) => string;
  plotHeight: number;
  isAxisVisible: boolean;
}

export function LineChart({
  points,
  axis,
  formatValue,
  plotHeight,
  isAxisVisible,
}: LineChartProps): ReactNode {
  const { colors, isRightToLeft } = useAppTheme();
  const { width, onLayout } = useLayoutSize();
  const gradientId = useId();
  const lastIndex = points.length - 1;
  const lineWidth = Math.max(0, width - 2 * SIDE_INSET);
  const bottom = PLOT_INSET + plotHeight;

  const getStartOffset = (index: number): number => SIDE_INSET + (lineWidth * index) / lastIndex;
  const getX = (index: number): number =>
    isRightToLeft ? width - getStartOffset(index) : getStartOffset(index);
  const getY = (value: number): number =>
    bottom - (plotHeight * (value - axis.min)) / (axis.max - axis.min);
  const coordinates = points.map(({ value }, index) => ({ cx: getX(index), cy: getY(value) }));
  const linePath = `M${coordinates.map(({ cx, cy }) => `${cx} ${cy}`).join('L')}`;

  return (
    <Row
      accessible
      role="img"
      aria-label={points.map(({ name, value }) => `${name}: ${formatValue(value)}`).join(', ')}
      align="flex-start"
    >
      {isAxisVisible && <AxisLabels {...axis} plotHeight={plotHeight} formatValue={formatValue} />}
      <View onLayout={onLayout} style={[styles.plot, { height: plotHeight + 30 }]}>
        {isAxisVisible && <GridLines plotHeight={plotHeight} />}
        <Svg width={width} height={bottom + PLOT_INSET} style={styles.drawing}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={colors.primary} stopOpacity={0.24} />
              <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${linePath}V${bottom}H${getX(0)}Z`} fill={`url(#${gradientId})`} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            {...coordinates[lastIndex]}
            r={5.5}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </Svg>
        {listLabelIndexes(points.length, Math.floor(lineWidth / LABEL_WIDTH) + 1).map(index => (
          <AppText
            key={index}
            variant="label"
            weight="medium"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={[styles.label, { start: getStartOffset(index) - LABEL_WIDTH / 2 }]}
          >
            {points[index]?.label}
          </AppText>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, marginTop: PLOT_INSET },
  drawing: { position: 'absolute', top: -PLOT_INSET },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
