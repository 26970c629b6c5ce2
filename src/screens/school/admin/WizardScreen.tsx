import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { StepIndicator } from '../../../components/common/StepIndicator';
import { Screen, type ScreenProps } from '../../../components/layout/Screen';
import { joinDetails } from '../../../utils/joinDetails';

interface WizardScreenProps extends Pick<ScreenProps, 'title' | 'isScrollable' | 'children'> {
  stepTitles: string[];
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
  /** The primary button. Without `onPress`, it opens the next step. */
  action?: ButtonProps;
  /** Stays in view while the step scrolls. */
  errorMessage?: string;
}

export function WizardScreen({
  stepTitles,
  stepIndex,
  onStepChange,
  action,
  errorMessage,
  ...screenProps
}: WizardScreenProps): ReactNode {
  const { t } = useTranslation();
  const openPreviousStep = stepIndex > 0 ? () => onStepChange(stepIndex - 1) : undefined;
  return (
    <Screen
      {...screenProps}
      // Each step starts scrolled to the top.
      key={stepIndex}
      isNarrow
      subtitle={joinDetails(
        t('school.step', { number: stepIndex + 1, total: stepTitles.length }),
        stepTitles[stepIndex],
      )}
      toolbar={
        <>
          <StepIndicator stepIndex={stepIndex} stepCount={stepTitles.length} />
          {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        </>
      }
      onBack={openPreviousStep}
      footer={
        action && (
          <>
            {openPreviousStep && (
              <Button variant="secondary" label={t('common.back')} onPress={openPreviousStep} />
            )}
            <Button isExpanded onPress={() => onStepChange(stepIndex + 1)} {...action} />
          </>
        )
      }
    />
  );
}
