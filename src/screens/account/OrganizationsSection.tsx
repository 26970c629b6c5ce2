import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { RoleLinks } from '../onboarding/RoleLinks';

export function OrganizationsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('account.sections.organizations')}>
      <RowGroup>
        <ListRow
          icon="mosque-outline"
          title={t('account.following.title')}
          subtitle={t('account.following.hint')}
          to={{ screen: 'Following' }}
        />
        <ListRow
          icon="bell-outline"
          tone="warning"
          title={t('messages.settings.title')}
          subtitle={t('account.notificationsHint')}
          to={{ screen: 'NotificationSettings' }}
        />
        <ListRow
          icon="school-outline"
          tone="success"
          title={t('students.own.title')}
          subtitle={t('account.applicationsHint')}
          to={{ screen: 'OwnApplications' }}
        />
      </RowGroup>
      <RoleLinks />
    </Section>
  );
}
