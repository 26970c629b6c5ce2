import type { OrganizationDetail } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';
import { SkyBackground } from '../../../components/artwork/SkyBackground';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { TextButton } from '../../../components/common/TextButton';
import { Column, Row } from '../../../components/layout/Flex';
import { DaySessionRows } from '../../../components/prayer/DaySessionRows';
import { PrayerColumns } from '../../../components/prayer/PrayerColumns';
import { PrayerSourceLabel } from '../../../components/prayer/PrayerSourceLabel';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { usePrayerSchedule } from '../../../hooks/usePrayerSchedule';
import { joinDetails } from '../../../utils/joinDetails';

export function TodayTimesCard({ mosque }: { mosque: OrganizationDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate } = useFormatters();
  const { timetable } = mosque;
  const today = useToday(timetable.timeZone);
  const schedule = usePrayerSchedule(timetable, today);
  const { day, skyPeriod, timeZoneNote } = schedule;

  return (
    <Card padding={0} gap={0}>
      <Column gap={2} style={styles.sky}>
        <SkyBackground period={skyPeriod} maxSkylineScale={0.8} />
        <AppText weight="bold" color="gold">
          {t('profile.overview.today')}
        </AppText>
        <AppText variant="subtitle" color="onSky">
          {formatDate(today, 'weekdayShortDayMonth')}
        </AppText>
        <AppText variant="caption" color="onSky">
          {joinDetails(formatHijriDate(today, timetable.hijriOffsetDays), timeZoneNote)}
        </AppText>
      </Column>
      <Column gap={8} style={styles.times}>
        <Row justify="space-between" isWrapping>
          <PrayerSourceLabel source={day.source} />
          <TextButton
            label={t('profile.overview.editTimes')}
            to={{ screen: 'TimetableEditor', params: { organizationId: mosque.id } }}
          />
        </Row>
        <Column style={styles.columns}>
          <PrayerColumns isProminent schedule={schedule} />
        </Column>
        <DaySessionRows timetable={timetable} day={day} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Larger text is wider, so it has to end above the domes.
  sky: {
    minHeight: 128,
    paddingTop: 16,
    paddingHorizontal: 16,
    paddingBottom: 44 * PixelRatio.getFontScale(),
  },
  times: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 },
  columns: { marginHorizontal: -10 },
});
