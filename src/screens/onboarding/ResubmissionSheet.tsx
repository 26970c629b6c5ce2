import { listingRequestSchema, type ListingRequest, type OrganizationListing } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/forms/FormSheet';
import { useAppForm } from '../../hooks/useAppForm';
import { useSnackbar } from '../../hooks/useOverlays';
import { useSubmitListingRequestMutation } from '../../services/onboardingApi';
import { ApplicantFields } from './ApplicantFields';

interface ResubmissionSheetProps {
  request: Pick<ListingRequest, 'kind' | 'applicantTitle' | 'evidence'>;
  organization: Pick<OrganizationListing, 'id' | 'name'>;
  onClose: () => void;
}

export function ResubmissionSheet({
  request,
  organization,
  onClose,
}: ResubmissionSheetProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [submitRequest] = useSubmitListingRequestMutation();
  const { kind, applicantTitle, evidence } = request;
  const form = useAppForm({
    schema: listingRequestSchema,
    defaultValues: { applicantTitle, evidence },
    async onSubmit(input) {
      await submitRequest({ ...input, kind, organizationId: organization.id }).unwrap();
      onClose();
      showSnackbar({ message: t('onboarding.request.sent') });
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('onboarding.request.edit')}
      subtitle={organization.name}
      submitLabel={t('onboarding.request.send')}
      onClose={onClose}
    >
      <ApplicantFields form={form} />
    </FormSheet>
  );
}
