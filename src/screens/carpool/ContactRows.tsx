import { buildPhoneUrl, type CarpoolContact } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';

export function ContactRows({ contact: { phone, email } }: { contact: CarpoolContact }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {phone ? (
        <ListRow
          icon="phone-outline"
          tone="success"
          title={t('carpool.call')}
          // The isolate keeps the groups of digits in order inside right-to-left text.
          subtitle={`\u2066${phone}\u2069`}
          onPress={() => Linking.openURL(buildPhoneUrl(phone))}
        />
      ) : null}
      <ListRow
        icon="email-outline"
        tone="info"
        title={t('carpool.email')}
        subtitle={email}
        onPress={() => Linking.openURL(`mailto:${email}`)}
      />
    </RowGroup>
  );
}
