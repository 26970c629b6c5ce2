import { addCalendarDays, CACHED_DAY_COUNT, type CalendarDate } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../components/layout/Grid';
import { Screen } from '../../components/layout/Screen';
import type { HeaderAction } from '../../components/layout/ScreenHeader';
import { LocationPrompt } from '../../components/location/LocationPrompt';
import { StoredTimesNotice } from '../../components/prayer/StoredTimesNotice';
import { TimetableNotices } from '../../components/prayer/TimetableNotices';
import { LoadingPlaceholder } from '../../components/states/LoadingPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import { useHomeMosque } from '../../hooks/useCurrentUser';
import { useFollowedMosques } from '../../hooks/useFollowedMosques';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useTravelTimetable } from '../../hooks/useTravelTimetable';
import { useGetFollowedOrganizationsQuery } from '../../services/currentUserApi';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';
import { joinDetails } from '../../utils/joinDetails';
import { ReminderPermissionNotice } from '../reminders/ReminderPermissionNotice';
import { CurrentLocationCard } from './CurrentLocationCard';
import { DayStrip } from './DayStrip';
import { FindMosquesRow } from './FindMosquesRow';
import { MosqueTimesCard } from './MosqueTimesCard';
import { PrayerSettingsSheet } from './PrayerSettingsSheet';

/** The times that apply where the user is, which reminders follow, come first and in full. */
function TimetableCards({ date }: { date: CalendarDate }): ReactNode {
  const homeMosque = useHomeMosque();
  const isAwayFromHome = useTravelTimetable() !== undefined;
  const localMosque = isAwayFromHome ? undefined : homeMosque;
  const otherMosques = useFollowedMosques().filter(mosque => mosque !== localMosque);

  return (
    <>
      {isAwayFromHome && <CurrentLocationCard date={date} />}
      {localMosque && (
        <>
          <TimetableNotices timetable={localMosque.timetable} followedMosque={localMosque} />
          <MosqueTimesCard isExpanded mosque={localMosque} date={date} />
        </>
      )}
      <Grid wideColumnCount={2}>
        {otherMosques.map(mosque => (
          <MosqueTimesCard key={mosque.id} mosque={mosque} date={date} />
        ))}
        {!isAwayFromHome && <CurrentLocationCard date={date} />}
        <FindMosquesRow />
      </Grid>
    </>
  );
}

export function PrayerTimesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate } = useFormatters();
  const followsQuery = useGetFollowedOrganizationsQuery();
  const [firstMosque] = useFollowedMosques();
  const timetable = useTravelTimetable() ?? firstMosque?.timetable;
  const today = useToday(timetable?.timeZone ?? getDeviceTimeZone());
  const [chosenDate, setChosenDate] = useState<CalendarDate>();
  const [isEditingSettings, setIsEditingSettings] = useState(false);
  const displayedDate = chosenDate && chosenDate > today ? chosenDate : today;

  const actions: HeaderAction[] = [
    {
      icon: 'tune-variant',
      label: t('prayer.settings.title'),
      onPress: () => setIsEditingSettings(true),
    },
  ];
  if (firstMosque) {
    actions.push({
      icon: 'calendar-month-outline',
      label: t('prayer.month.link'),
      to: { screen: 'PrayerMonth', params: { organizationId: firstMosque.id } },
    });
  }

  return (
    <Screen
      title={t('prayer.title')}
      subtitle={joinDetails(
        formatDate(displayedDate, 'dayMonthShort'),
        formatHijriDate(displayedDate, timetable?.hijriOffsetDays ?? 0),
      )}
      actions={actions}
      onRefresh={followsQuery.refetch}
      toolbar={
        timetable && (
          <DayStrip
            range={{ startDate: today, endDate: addCalendarDays(today, CACHED_DAY_COUNT) }}
            selectedDate={displayedDate}
            onSelect={setChosenDate}
          />
        )
      }
    >
      <ReminderPermissionNotice />
      <StoredTimesNotice followedMosque={firstMosque} date={displayedDate} />
      <QueryView query={followsQuery} placeholder={<LoadingPlaceholder shape="cards" />}>
        {() =>
          timetable ? (
            <TimetableCards date={displayedDate} />
          ) : (
            <LocationPrompt
              title={t('prayer.locationPrompt.title')}
              message={t('prayer.locationPrompt.message')}
            />
          )
        }
      </QueryView>
      {isEditingSettings && <PrayerSettingsSheet onClose={() => setIsEditingSettings(false)} />}
    </Screen>
  );
}
