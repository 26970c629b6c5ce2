import { PRAYERS, type PrayerDay } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Column, Row } from '../layout/Flex';
import { TimeText } from './TimeText';

/** The five prayers side by side, with either their adhan or their iqamah. */
export function PrayerTimesRow({
  day,
  kind = 'adhan',
}: {
  day: PrayerDay;
  kind?: 'adhan' | 'iqamah';
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" align="flex-start" gap={4} isWrapping>
      {PRAYERS.map(prayer => (
        <Column key={prayer} accessible align="center" gap={0}>
          <AppText variant="caption" color="secondary">
            {t(`prayer.names.${prayer}`)}
          </AppText>
          <TimeText
            weight="bold"
            time={day[prayer][kind]?.time}
            isEstimated={kind === 'adhan' && day.estimatedTimes.includes(prayer)}
          />
        </Column>
      ))}
    </Row>
  );
}
