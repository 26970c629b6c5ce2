import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../layout/Flex';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PeriodStepperProps {
  /** The month, week or day that is shown. */
  label: string;
  onStep: (direction: -1 | 1) => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
}

export function PeriodStepper({
  label,
  onStep,
  hasPrevious = true,
  hasNext = true,
}: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={12} justify="space-between">
      <IconButton
        icon="chevron-left"
        label={t('common.previous')}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <AppText
        variant="heading"
        align="center"
        aria-live="polite"
        style={{ flexShrink: 1, minWidth: 130 }}
      >
        {label}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('common.next')}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
