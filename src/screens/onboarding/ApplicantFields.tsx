import type { ListingRequestInput } from '@riwaq/core';
import type { ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import type { AppForm } from '../../hooks/useAppForm';

/** What an operator needs to review a registration or a claim. */
export function ApplicantFields<Values extends Partial<ListingRequestInput>>({
  form,
}: {
  form: AppForm<Values>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name={'applicantTitle' as FieldPath<Values>}
        label={t('onboarding.applicant.title')}
        placeholder={t('onboarding.applicant.titlePlaceholder')}
      />
      <TextField
        multiline
        form={form}
        name={'evidence' as FieldPath<Values>}
        label={t('onboarding.applicant.evidence')}
        hint={t('onboarding.applicant.evidenceHint')}
      />
    </>
  );
}
