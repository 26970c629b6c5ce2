import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Row } from '../layout/Flex';

/** Decorative: the wizard's subtitle states the step in words. */
export function StepIndicator({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Row gap={4} aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: 6,
            borderRadius: RADII.pill,
            backgroundColor: index <= stepIndex ? colors.primary : colors.border,
          }}
        />
      ))}
    </Row>
  );
}
