import { ADMIN_ROLE_BY_ORGANIZATION_TYPE, organizationRegistrationSchema } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import { StepIndicator } from '../../components/common/StepIndicator';
import { FormScreen } from '../../components/forms/FormScreen';
import { Column } from '../../components/layout/Flex';
import { useAppForm } from '../../hooks/useAppForm';
import { useRegisterOrganizationMutation } from '../../services/onboardingApi';
import { generateId } from '../../utils/generateId';
import { ApplicantFields } from './ApplicantFields';
import { NearbyListings } from './NearbyListings';
import { PositionField } from './PositionField';
import { RegistrationDetailsFields } from './RegistrationDetailsFields';
import {
  REGISTRATION_STEP_SCHEMAS,
  REGISTRATION_STEPS,
  type RegistrationDraft,
  type RegistrationStep,
} from './registrationSteps';
import { useOpenPortal } from './useOpenPortal';
import { VerifiedEmailGuard } from './VerifiedEmailGuard';

const EMPTY_DRAFT: RegistrationDraft = {
  type: 'mosque',
  name: '',
  address: '',
  position: undefined,
  isTimeZoneConfirmed: false,
  applicantTitle: '',
  evidence: '',
};

function RegistrationWizard(): ReactNode {
  const { t } = useTranslation();
  const openPortal = useOpenPortal();
  const [registerOrganization] = useRegisterOrganizationMutation();
  const [organizationId] = useState(generateId);
  const [step, setStep] = useState<RegistrationStep>('position');
  const stepIndex = REGISTRATION_STEPS.indexOf(step);
  const previousStep = REGISTRATION_STEPS[stepIndex - 1];
  const nextStep = REGISTRATION_STEPS[stepIndex + 1];

  const form = useAppForm({
    schema: REGISTRATION_STEP_SCHEMAS[step],
    defaultValues: EMPTY_DRAFT,
    async onSubmit(draft) {
      if (nextStep) {
        setStep(nextStep);
        return;
      }
      const registration = organizationRegistrationSchema.parse(draft);
      await registerOrganization({ organizationId, ...registration }).unwrap();
      await openPortal({
        organizationId,
        role: ADMIN_ROLE_BY_ORGANIZATION_TYPE[registration.type],
      });
    },
  });
  const [position, timeZone] = useWatch({ control: form.control, name: ['position', 'timeZone'] });
  // Completing a step marks the form as saved, although nothing has been sent.
  const hasUnsavedChanges = stepIndex > 0 && !form.formState.isSubmitting;

  function changeTimeZone(nextTimeZone: string): void {
    form.setValue('timeZone', nextTimeZone);
    form.setValue('isTimeZoneConfirmed', false);
  }

  return (
    <FormScreen
      form={{ ...form, hasUnsavedChanges }}
      title={t('onboarding.register.title')}
      subtitle={t('onboarding.register.stepCount', {
        number: stepIndex + 1,
        total: REGISTRATION_STEPS.length,
      })}
      toolbar={<StepIndicator stepIndex={stepIndex} stepCount={REGISTRATION_STEPS.length} />}
      submitLabel={t(`onboarding.register.steps.${step}.action`)}
      onBack={previousStep && (() => setStep(previousStep))}
    >
      <Column gap={4}>
        <AppText role="heading" aria-level={2} variant="subtitle">
          {t(`onboarding.register.steps.${step}.title`)}
        </AppText>
        <AppText color="secondary">{t(`onboarding.register.steps.${step}.message`)}</AppText>
      </Column>
      {step === 'position' && (
        <PositionField
          form={form}
          name="position"
          label={t('profile.position')}
          onTimeZoneSuggested={changeTimeZone}
        />
      )}
      {step === 'duplicates' && position && <NearbyListings position={position} isClaimOffered />}
      {step === 'details' && timeZone !== undefined && (
        <RegistrationDetailsFields
          form={form}
          timeZone={timeZone}
          onTimeZoneChange={changeTimeZone}
        />
      )}
      {step === 'applicant' && (
        <>
          <ApplicantFields form={form} />
          <Notice message={t('onboarding.register.whatHappensNext')} />
        </>
      )}
    </FormScreen>
  );
}

export function RegisterOrganizationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <VerifiedEmailGuard title={t('onboarding.register.title')}>
      <RegistrationWizard />
    </VerifiedEmailGuard>
  );
}
