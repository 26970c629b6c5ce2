import type { PrayerDay } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../common/StatusLabel';

export function PrayerSourceLabel({ source }: Pick<PrayerDay, 'source'>): ReactNode {
  const { t } = useTranslation();
  return source === 'entered' ? (
    <StatusLabel tone="success" icon="check-decagram" label={t('prayer.entered')} />
  ) : (
    <StatusLabel tone="warning" label={t('prayer.calculated')} />
  );
}
