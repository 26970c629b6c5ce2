import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Column } from '../../../components/layout/Flex';
import { RADII } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormatters } from '../../../hooks/useFormatters';

export interface WizardStepListProps {
  stepTitles: string[];
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
}

const MARKER_SIZE = 28;

function StepMarker({ index, stepIndex }: { index: number; stepIndex: number }): ReactNode {
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatters();
  const isCurrent = index === stepIndex;
  if (index < stepIndex) {
    return <Icon name="check-circle" color="success" size={MARKER_SIZE} />;
  }
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.marker, { backgroundColor: isCurrent ? colors.primary : colors.muted }]}
    >
      <AppText variant="label" color={isCurrent ? 'onPrimary' : 'secondary'}>
        {formatNumber(index + 1)}
      </AppText>
    </Column>
  );
}

/** Every step of a wizard. Pressing a finished one returns to it. */
export function WizardStepList({
  stepTitles,
  stepIndex,
  onStepChange,
}: WizardStepListProps): ReactNode {
  return (
    <RowGroup>
      {stepTitles.map((title, index) => (
        <ListRow
          key={title}
          leading={<StepMarker index={index} stepIndex={stepIndex} />}
          title={title}
          isHighlighted={index === stepIndex}
          onPress={index < stepIndex ? () => onStepChange(index) : undefined}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  marker: { minWidth: MARKER_SIZE, minHeight: MARKER_SIZE, borderRadius: RADII.pill },
});
