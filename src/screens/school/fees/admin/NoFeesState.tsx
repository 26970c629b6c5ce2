import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components/states/EmptyState';
import type { OrganizationParams } from '../../../../navigation/routeTypes';

export function NoFeesState({ organizationId }: OrganizationParams): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cash-multiple"
      title={t('fees.empty.fees.title')}
      message={t('fees.empty.fees.message')}
      action={{
        label: t('fees.empty.fees.action'),
        to: { screen: 'NewFee', params: { organizationId } },
      }}
    />
  );
}
