import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { StepIndicator } from '../../../components/common/StepIndicator';
import { Column, Row } from '../../../components/layout/Flex';
import { Screen, type ScreenProps } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { useIsWide } from '../../../hooks/useIsWide';
import { joinDetails } from '../../../utils/joinDetails';
import { WizardStepList, type WizardStepListProps } from './WizardStepList';

interface WizardScreenProps
  extends WizardStepListProps, Pick<ScreenProps, 'title' | 'isScrollable' | 'children'> {
  /** The primary button. Without `onPress`, it opens the next step. */
  action?: ButtonProps;
  /** Stays in view while the step scrolls. */
  errorMessage?: string;
}

export function WizardScreen({
  title,
  isScrollable = true,
  action,
  errorMessage,
  children,
  ...stepProps
}: WizardScreenProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { stepTitles, stepIndex, onStepChange } = stepProps;
  const openPreviousStep = stepIndex > 0 ? () => onStepChange(stepIndex - 1) : undefined;
  return (
    <Screen
      // Each step starts scrolled to the top.
      key={stepIndex}
      title={title}
      subtitle={joinDetails(
        t('school.step', { number: stepIndex + 1, total: stepTitles.length }),
        stepTitles[stepIndex],
      )}
      isScrollable={false}
      toolbar={
        <>
          {!isWide && <StepIndicator stepIndex={stepIndex} stepCount={stepTitles.length} />}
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
    >
      <Row isExpanded align="stretch" gap={24}>
        <Column style={styles.step}>
          {isScrollable ? <ScrollArea>{children}</ScrollArea> : children}
        </Column>
        {isWide && (
          <Column style={styles.stepList}>
            <WizardStepList {...stepProps} />
          </Column>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flex: 5 },
  stepList: { flex: 2 },
});
