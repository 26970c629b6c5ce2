import { isTravelling, type PrayerTimetable } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import { useHomeMosque } from '../../hooks/useCurrentUser';
import { useFollowedMosques } from '../../hooks/useFollowedMosques';
import { usePosition } from '../../hooks/usePosition';
import { useTravelTimetable } from '../../hooks/useTravelTimetable';
import type { Option } from '../../types/option';

/** `value` is a mosque's id, or null for the current location. */
export interface TimetableSource extends Option<string | null> {
  timetable: PrayerTimetable;
  isReminderSource: boolean;
}

/** What Home can show, its default first: the home mosque, or the current location far from it. */
export function useTimetableSources(): TimetableSource[] {
  const { t } = useTranslation();
  const homeMosque = useHomeMosque();
  const travelTimetable = useTravelTimetable();
  const cityName = usePosition()?.cityName;
  const mosques = useFollowedMosques();

  const mosqueSources = mosques.map((mosque): TimetableSource => ({
    value: mosque.id,
    label: mosque.name,
    description: mosque === homeMosque ? t('prayer.homeMosque') : t('prayer.following'),
    icon: 'mosque',
    timetable: mosque.timetable,
    isReminderSource: mosque === homeMosque && !travelTimetable,
  }));
  if (!travelTimetable) {
    return mosqueSources;
  }
  const locationSource: TimetableSource = {
    value: null,
    label: cityName ?? t('prayer.currentLocation'),
    description: t('prayer.calculated'),
    icon: 'navigation-variant-outline',
    timetable: travelTimetable,
    isReminderSource: true,
  };
  const [firstMosque] = mosques;
  return firstMosque && isTravelling(travelTimetable, firstMosque)
    ? [locationSource, ...mosqueSources]
    : [...mosqueSources, locationSource];
}
