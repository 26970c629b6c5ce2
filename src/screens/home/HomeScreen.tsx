import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { useFollowedOrganizations } from '../../hooks/useCurrentUser';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('home.title')}
      actions={[
        { icon: 'account-outline', label: t('navigation.account'), to: { screen: 'Account' } },
      ]}
    >
      <RowGroup>
        {useFollowedOrganizations().map(({ id, name }) => (
          <ListRow key={id} icon="mosque" title={name} to={{ screen: 'PrayerTimes' }} />
        ))}
      </RowGroup>
    </Screen>
  );
}
