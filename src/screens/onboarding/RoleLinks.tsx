import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Links from the Account screen to the Roles and Operator routes. */
export function RoleLinks(): ReactNode {
  const { t } = useTranslation();
  const isOperator = useCurrentUser()?.isOperator ?? false;
  return (
    <RowGroup>
      <ListRow
        icon="account-key-outline"
        title={t('onboarding.roles.title')}
        subtitle={t('onboarding.roles.subtitle')}
        to={{ screen: 'Roles' }}
      />
      {isOperator && (
        <ListRow
          icon="shield-account-outline"
          tone="warning"
          title={t('onboarding.operator.title')}
          subtitle={t('onboarding.operator.subtitle')}
          to={{ screen: 'Operator' }}
        />
      )}
    </RowGroup>
  );
}
