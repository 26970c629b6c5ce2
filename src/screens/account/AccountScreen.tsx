import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { VerifyEmailNotice } from '../../components/states/VerifyEmailNotice';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { RoleLinks } from '../onboarding/RoleLinks';
import { SignOutButton } from './SignOutButton';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen isNarrow title={t('navigation.account')}>
      {user && (
        <RowGroup>
          <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={user.email} />
        </RowGroup>
      )}
      <VerifyEmailNotice />
      <RoleLinks />
      <SignOutButton />
    </Screen>
  );
}
