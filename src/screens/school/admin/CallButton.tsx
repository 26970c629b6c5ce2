import { buildPhoneUrl } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';

/** Dials the first number in `phone`. Renders nothing when it is empty. */
export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const { t } = useTranslation();
  if (!phone) {
    return null;
  }
  return (
    <IconButton
      variant="tinted"
      icon="phone-outline"
      label={t('students.call', { name })}
      onPress={() => Linking.openURL(buildPhoneUrl(phone))}
    />
  );
}
