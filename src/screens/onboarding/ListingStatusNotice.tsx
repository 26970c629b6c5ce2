import { ADMIN_ROLES, type Membership } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import type { TextButtonProps } from '../../components/common/TextButton';
import { useListOwnListingRequestsQuery } from '../../services/onboardingApi';
import { ResubmissionSheet } from './ResubmissionSheet';

/** A registration is deleted with its applicant's account, and another admin must then send it. */
function MissingRequestNotice({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        message={t('onboarding.notices.missing')}
        action={{ label: t('onboarding.request.send'), onPress: () => setIsSending(true) }}
      />
      {isSending && (
        <ResubmissionSheet
          request={{ kind: 'registration', applicantTitle: '', evidence: '' }}
          organization={{ id: membership.organizationId, name: membership.organizationName }}
          onClose={() => setIsSending(false)}
        />
      )}
    </>
  );
}

function PendingNotice({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const { data: requests, isFetching } = useListOwnListingRequestsQuery();
  const request = requests?.find(
    ({ organization }) => organization.id === membership.organizationId,
  );
  const action: TextButtonProps = { label: t('common.view'), to: { screen: 'Roles' } };

  if (requests && !request && !isFetching) {
    return <MissingRequestNotice membership={membership} />;
  }
  return request?.status === 'rejected' ? (
    <Notice
      tone="danger"
      message={t('onboarding.notices.rejected', { reason: request.rejectionReason })}
      action={action}
    />
  ) : (
    <Notice
      tone="warning"
      icon="timer-sand"
      message={t('onboarding.notices.pending')}
      action={action}
    />
  );
}

/** Tells an admin why their organization is not public. Renders nothing for anyone else. */
export function ListingStatusNotice({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  if (membership.listingStatus === 'listed' || !ADMIN_ROLES.includes(membership.role)) {
    return null;
  }
  return membership.listingStatus === 'pending' ? (
    <PendingNotice membership={membership} />
  ) : (
    <Notice tone="danger" icon="eye-off-outline" message={t('onboarding.notices.unlisted')} />
  );
}
