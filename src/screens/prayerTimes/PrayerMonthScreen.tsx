import {
  getMonthRange,
  listDates,
  resolvePrayerDay,
  type DateRange,
  type PrayerTimetable,
} from '@riwaq/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { PeriodStepper } from '../../components/common/PeriodStepper';
import { Column } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { TimetableFootnote } from '../../components/prayer/TimetableFootnote';
import { QueryView } from '../../components/states/QueryView';
import { useExportMonthPdf } from '../../hooks/useExportMonthPdf';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWide } from '../../hooks/useIsWide';
import { useToday } from '../../hooks/useNow';
import { usePrayerSchedule } from '../../hooks/usePrayerSchedule';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import {
  useGetOrganizationQuery,
  useGetPrayerTimetableQuery,
} from '../../services/organizationsApi';
import { joinDetails } from '../../utils/joinDetails';
import { MonthTableHeader, MonthTableRow } from './MonthTableRow';

const MAX_MONTH_OFFSET = 24;

function MonthTable({
  timetable,
  startDate,
  endDate,
}: { timetable: PrayerTimetable } & DateRange): ReactNode {
  const { t } = useTranslation();
  const { today, timeZoneNote } = usePrayerSchedule(timetable);
  const days = useMemo(
    () => listDates({ startDate, endDate }).map(date => resolvePrayerDay(timetable, date)),
    [timetable, startDate, endDate],
  );

  return (
    <>
      <Column gap={2}>
        <AppText variant="caption" color="secondary">
          {joinDetails(t('prayer.month.legend'), timeZoneNote)}
        </AppText>
        <TimetableFootnote
          timetable={timetable}
          hasEstimates={days.some(day => day.estimatedTimes.length > 0)}
        />
      </Column>
      <MonthTableHeader />
      <VirtualList
        isFocusable
        items={days}
        getKey={day => day.date}
        renderItem={day => (
          <MonthTableRow
            day={day}
            hijriOffsetDays={timetable.hijriOffsetDays}
            isToday={day.date === today}
          />
        )}
        emptyState={null}
      />
    </>
  );
}

function MonthContent({
  organizationId,
  range,
}: {
  organizationId: string;
  range: DateRange;
}): ReactNode {
  const timetableQuery = useGetPrayerTimetableQuery({ organizationId, ...range });
  return (
    <QueryView query={timetableQuery}>
      {timetable => <MonthTable key={range.startDate} timetable={timetable} {...range} />}
    </QueryView>
  );
}

export function PrayerMonthScreen({ route }: RouteScreenProps<'PrayerMonth'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isWide = useIsWide();
  const organizationQuery = useGetOrganizationQuery(route.params.organizationId);
  const organization = organizationQuery.currentData;
  const exportMonthPdf = useExportMonthPdf();
  const today = useToday(organization?.timetable.timeZone ?? 'UTC');
  const [monthOffset, setMonthOffset] = useState(0);
  const range = getMonthRange(today, monthOffset);

  const monthStepper = (
    <Column align={isWide ? 'flex-start' : 'stretch'}>
      <PeriodStepper
        label={formatDate(range.startDate, 'monthYear')}
        hasPrevious={monthOffset > -MAX_MONTH_OFFSET}
        hasNext={monthOffset < MAX_MONTH_OFFSET}
        onStep={direction => setMonthOffset(monthOffset + direction)}
      />
    </Column>
  );
  return (
    <Screen
      isScrollable={false}
      title={t('prayer.month.title')}
      subtitle={organization?.name}
      actions={
        organization && [
          {
            icon: 'printer-outline',
            label: t('prayer.month.export'),
            isPrimary: true,
            onPress: () => exportMonthPdf(organization, range.startDate),
          },
        ]
      }
      toolbar={monthStepper}
    >
      <QueryView query={organizationQuery}>
        {({ id }) => <MonthContent organizationId={id} range={range} />}
      </QueryView>
    </Screen>
  );
}
