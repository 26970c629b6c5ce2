import type { ListingDecision, ListingRequest } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useConfirm, useSnackbar } from '../../hooks/useOverlays';
import { useDecideListingRequestMutation } from '../../services/operatorApi';
import { OperatorReasonSheet } from './OperatorReasonSheet';

interface DecisionButtonsProps {
  request: ListingRequest;
  onDecided: () => void;
}

export function DecisionButtons({ request, onDecided }: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirm();
  const [decideRequest] = useDecideListingRequestMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const { kind, organization, applicant } = request;

  async function sendDecision(decision: ListingDecision): Promise<void> {
    await decideRequest({ ...decision, requestId: request.id }).unwrap();
    onDecided();
    showSnackbar({
      message: t(`onboarding.operator.decisions.${decision.status}`, { name: organization.name }),
    });
  }

  async function confirmApproval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('onboarding.operator.approveTitle', { name: organization.name }),
      message: t(`onboarding.operator.approveMessages.${kind}`, { name: applicant.name }),
      confirmLabel: t(`onboarding.operator.approveLabels.${kind}`),
    });
    if (isConfirmed) {
      await sendDecision({ status: 'approved' });
    }
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('onboarding.operator.reject')}
        onPress={() => setIsRejecting(true)}
      />
      <Button
        isExpanded
        icon="check"
        label={t('onboarding.operator.approve')}
        isDisabled={kind === 'claim' && organization.isClaimed}
        onPress={confirmApproval}
      />
      {isRejecting && (
        <OperatorReasonSheet
          title={t('onboarding.operator.rejectTitle')}
          organizationName={organization.name}
          hint={t('onboarding.operator.rejectHint')}
          submitLabel={t('onboarding.operator.rejectSubmit')}
          onSubmit={reason => sendDecision({ status: 'rejected', reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
