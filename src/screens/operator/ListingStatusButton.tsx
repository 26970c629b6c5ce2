import type { ListingStatusChange, OrganizationListing } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useSnackbar } from '../../hooks/useOverlays';
import { useChangeListingStatusMutation } from '../../services/operatorApi';
import { OperatorReasonSheet } from './OperatorReasonSheet';

/** Unlists or relists. A pending organization is decided through its registration instead. */
export function ListingStatusButton({ listing }: { listing: OrganizationListing }): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [changeListingStatus] = useChangeListingStatusMutation();
  const [isUnlisting, setIsUnlisting] = useState(false);
  const { id, name, listingStatus } = listing;

  async function sendChange(change: ListingStatusChange): Promise<void> {
    await changeListingStatus({ ...change, organizationId: id }).unwrap();
    showSnackbar({ message: t(`onboarding.operator.changes.${change.listingStatus}`, { name }) });
  }

  return (
    <>
      {listingStatus === 'listed' && (
        <Button
          isCompact
          variant="secondary"
          label={t('onboarding.operator.unlist')}
          accessibilityLabel={t('onboarding.operator.unlistLabel', { name })}
          onPress={() => setIsUnlisting(true)}
        />
      )}
      {listingStatus === 'unlisted' && (
        <Button
          isCompact
          variant="tinted"
          label={t('onboarding.operator.relist')}
          accessibilityLabel={t('onboarding.operator.relistLabel', { name })}
          onPress={() => sendChange({ listingStatus: 'listed' })}
        />
      )}
      {isUnlisting && (
        <OperatorReasonSheet
          title={t('onboarding.operator.unlistTitle')}
          organizationName={name}
          hint={t('onboarding.operator.unlistHint')}
          submitLabel={t('onboarding.operator.unlistSubmit')}
          onSubmit={reason => sendChange({ listingStatus: 'unlisted', reason })}
          onClose={() => setIsUnlisting(false)}
        />
      )}
    </>
  );
}
