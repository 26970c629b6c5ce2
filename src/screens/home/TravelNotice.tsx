import type { PrayerTimetable } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrayerSchedule } from '../../hooks/usePrayerSchedule';

interface TravelNoticeProps {
  travelTimetable: PrayerTimetable;
  onShowLocalTimes: () => void;
}

/** Gives the next prayer where the user is, while Home counts down to a distant mosque's. */
export function TravelNotice({ travelTimetable, onShowLocalTimes }: TravelNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { nextCall } = usePrayerSchedule(travelTimetable);
  return (
    nextCall && (
      <Notice
        icon="navigation-variant-outline"
        message={t('home.travel.message', {
          prayer: t(`prayer.names.${nextCall.prayer}`),
          time: formatTime(nextCall.time),
        })}
        action={{ label: t('home.travel.action'), onPress: onShowLocalTimes }}
      />
    )
  );
}
