import { ADMIN_ROLES, type Membership } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import type { TextButtonProps } from '../../components/common/TextButton';
import { useListOwnListingRequestsQuery } from '../../services/onboardingApi';

function PendingNotice({ organizationId }: { organizationId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: requests } = useListOwnListingRequestsQuery();
  const request = requests?.find(({ organization }) => organization.id === organizationId);
  const action: TextButtonProps = { label: t('common.view'), to: { screen: 'Roles' } };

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
    <PendingNotice organizationId={membership.organizationId} />
  ) : (
    <Notice tone="danger" icon="eye-off-outline" message={t('onboarding.notices.unlisted')} />
  );
}
