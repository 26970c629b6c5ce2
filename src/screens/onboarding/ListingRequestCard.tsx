import type { ListingRequest } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { StatusLabel } from '../../components/common/StatusLabel';
import { Row } from '../../components/layout/Flex';
import { useFormatters } from '../../hooks/useFormatters';
import { useConfirm, useSnackbar } from '../../hooks/useOverlays';
import { useWithdrawListingRequestMutation } from '../../services/onboardingApi';
import { OrganizationHeading } from './OrganizationHeading';
import { ResubmissionSheet } from './ResubmissionSheet';

/** A pending or rejected request, as its applicant sees it. */
export function ListingRequestCard({ request }: { request: ListingRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  const [withdrawRequest] = useWithdrawListingRequestMutation();
  const [isEditing, setIsEditing] = useState(false);
  const { kind, organization } = request;
  const isRejected = request.status === 'rejected';

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('onboarding.request.withdrawTitle'),
      message: t(`onboarding.request.withdrawMessages.${kind}`, { name: organization.name }),
      confirmLabel: t(`onboarding.request.withdrawLabels.${kind}`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await withdrawRequest({ kind, organizationId: organization.id }).unwrap();
      showSnackbar({ message: t('onboarding.request.withdrawn') });
    }
  }

  return (
    <Card accessibilityLabel={organization.name}>
      <OrganizationHeading organization={organization}>
        {isRejected ? (
          <StatusLabel
            tone="danger"
            icon="close-circle-outline"
            label={t('onboarding.request.rejected')}
          />
        ) : (
          <StatusLabel tone="warning" icon="timer-sand" label={t('onboarding.request.pending')} />
        )}
        <AppText variant="caption" color="secondary">
          {formatElapsedTime(request.submittedAt)}
        </AppText>
      </OrganizationHeading>
      {isRejected ? (
        <Notice tone="danger" icon="comment-text-outline" message={request.rejectionReason} />
      ) : (
        <AppText color="secondary">
          {t(`onboarding.request.pendingMessages.${kind}`, { email: request.applicant.email })}
        </AppText>
      )}
      <Row isWrapping>
        <Button
          isCompact
          variant="secondary"
          label={t('onboarding.request.withdraw')}
          onPress={confirmWithdrawal}
        />
        <Button
          isCompact
          isExpanded
          variant={isRejected ? 'primary' : 'tinted'}
          label={isRejected ? t('onboarding.request.resend') : t('onboarding.request.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && (
        <ResubmissionSheet
          request={request}
          organization={organization}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
