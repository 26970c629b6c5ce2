import { listDates, listIqamahChanges, listPrayerCalls, resolvePrayerDay } from '@riwaq/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/layout/Flex';
import { VirtualList } from '../../../components/lists/VirtualList';
import { PrayerSourceLabel } from '../../../components/prayer/PrayerSourceLabel';
import { TimetableFootnote } from '../../../components/prayer/TimetableFootnote';
import { usePrayerSchedule } from '../../../hooks/usePrayerSchedule';
import { joinDetails } from '../../../utils/joinDetails';
import { MonthTableHeader } from './MonthTableHeader';
import { MonthTableRow } from './MonthTableRow';
import type { MonthTimetable } from './useMonthTimetable';

/** Opens at yesterday's row when it holds today. */
export function MonthTable({ timetable, startDate, endDate }: MonthTimetable): ReactNode {
  const { t } = useTranslation();
  const { today, timeZoneNote } = usePrayerSchedule(timetable);
  const days = useMemo(
    () => listDates({ startDate, endDate }).map(date => resolvePrayerDay(timetable, date)),
    [timetable, startDate, endDate],
  );
  const changes = useMemo(
    () => listIqamahChanges(timetable, startDate, days.length - 1),
    [timetable, startDate, days.length],
  );
  const isAllCalculated = days.every(day => day.source === 'calculated');
  const isAllEntered = days.every(day => day.source === 'entered');
  const hasIqamah = days.flatMap(listPrayerCalls).some(call => call.kind === 'iqamah');
  const todayIndex = days.findIndex(day => day.date === today);

  return (
    <>
      <Row>
        <AppText variant="caption" color="secondary" style={styles.legend}>
          {joinDetails(
            hasIqamah ? t('prayer.month.legend') : t('prayer.month.adhanOnly'),
            timeZoneNote,
          )}
        </AppText>
        {isAllCalculated && <PrayerSourceLabel source="calculated" />}
        {isAllEntered && <PrayerSourceLabel source="entered" />}
      </Row>
      <Card padding={0} gap={0} style={styles.table}>
        <MonthTableHeader />
        <VirtualList
          isFocusable
          appearance="plain"
          items={days}
          getKey={day => day.date}
          initialIndex={todayIndex > 1 ? todayIndex - 1 : undefined}
          renderItem={day => (
            <MonthTableRow
              day={day}
              hijriOffsetDays={timetable.hijriOffsetDays}
              isToday={day.date === today}
              changedPrayers={changes
                .filter(({ date }) => date === day.date)
                .map(({ prayer }) => prayer)}
              hasSourceLabel={day.source === 'calculated' && !isAllCalculated}
            />
          )}
          footer={
            <View style={styles.footnote}>
              <TimetableFootnote timetable={timetable} days={days} />
            </View>
          }
          emptyState={null}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1 },
  table: { flex: 1, borderBottomWidth: 0, borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
  footnote: { padding: 12 },
});
