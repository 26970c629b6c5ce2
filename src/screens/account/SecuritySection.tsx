import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { EmailSheet } from './EmailSheet';
import { PasswordSheet } from './PasswordSheet';

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'email' | 'password' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section title={t('account.sections.security')}>
      <RowGroup>
        <ListRow
          icon="email-outline"
          tone="info"
          title={t('account.email.title')}
          onPress={() => setOpenSheet('email')}
        />
        <ListRow
          icon="lock-reset"
          title={t('account.password.title')}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow
          icon="account-cancel-outline"
          tone="warning"
          title={t('moderation.blocked.title')}
          to={{ screen: 'BlockedUsers' }}
        />
      </RowGroup>
      {openSheet === 'email' && <EmailSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </Section>
  );
}
