import { MILLISECONDS_PER_MINUTE } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { DENSE_MAX_FONT_SCALE } from '../../constants/theme';
import type { PrayerSchedule } from '../../hooks/usePrayerSchedule';

/** "in 42 min", until the next adhan or iqamah. */
export function RemainingTime({
  schedule: { now, nextCall },
}: {
  schedule: PrayerSchedule;
}): ReactNode {
  const { t } = useTranslation();
  if (!nextCall) {
    return null;
  }
  const remainingMs = nextCall.instant.getTime() - now.getTime();
  const totalMinutes = Math.ceil(remainingMs / MILLISECONDS_PER_MINUTE);
  const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  return (
    <AppText variant="caption" color="primary" maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
      {parts.hours > 0 ? t('prayer.inHours', parts) : t('prayer.inMinutes', parts)}
    </AppText>
  );
}
