import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { useAppServices } from '../../platform/appServices';

export function AppInformationSection(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useAppServices().getDeviceDetails();
  return (
    <Section title={t('account.sections.about')}>
      <RowGroup>
        <ListRow
          icon="shield-lock-outline"
          tone="success"
          title={t('account.privacy.title')}
          subtitle={t('account.privacy.hint')}
          to={{ screen: 'Privacy' }}
        />
        <ListRow
          icon="hand-heart-outline"
          title={t('account.credits.title')}
          subtitle={t('account.credits.hint')}
          to={{ screen: 'Credits' }}
        />
        <ListRow
          icon="cellphone-cog"
          tone="neutral"
          title={t('account.diagnostics.title')}
          subtitle={t('account.version', { appVersion })}
          to={{ screen: 'Diagnostics' }}
        />
      </RowGroup>
    </Section>
  );
}
