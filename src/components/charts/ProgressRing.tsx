import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Column } from '../layout/Flex';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  /** The value as text, centred in the ring. The ring itself is decorative. */
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useAppTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <Column gap={0} align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.primaryTint} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </Column>
  );
}
