import type { OrganizationSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { TextButton } from '../../components/common/TextButton';
import { Column, Row } from '../../components/layout/Flex';
import { TextBlock } from '../../components/layout/TextBlock';
import { DaySessionRows } from '../../components/prayer/DaySessionRows';
import { PrayerSourceLabel } from '../../components/prayer/PrayerSourceLabel';
import { StoredTimesNotice } from '../../components/prayer/StoredTimesNotice';
import { TimetableFootnote } from '../../components/prayer/TimetableFootnote';
import { TimetableNotices } from '../../components/prayer/TimetableNotices';
import { useFollowedOrganization } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { usePrayerSchedule } from '../../hooks/usePrayerSchedule';
import { joinDetails } from '../../utils/joinDetails';
import { PrayerDayTable } from '../prayerTimes/PrayerDayTable';

export function TimesSection({
  mosque: { id, timetable },
}: {
  mosque: OrganizationSummary;
}): ReactNode {
  const { t } = useTranslation();
  const followedMosque = useFollowedOrganization(id);
  const schedule = usePrayerSchedule(timetable);
  const { day, today, timeZoneNote } = schedule;
  const { formatDate, formatHijriDate } = useFormatters();
  const title = t(day.date > today ? 'finder.detail.tomorrowsTimes' : 'finder.detail.todaysTimes');

  return (
    <>
      <StoredTimesNotice followedMosque={followedMosque} date={day.date} />
      <Card accessibilityLabel={title} style={{ paddingBottom: 4 }}>
        <Row>
          <TextBlock trailing={<PrayerSourceLabel source={day.source} />}>
            <AppText weight="bold">{title}</AppText>
            <AppText variant="caption" color="secondary">
              {joinDetails(
                formatDate(day.date, 'dayMonthShort'),
                formatHijriDate(day.date, timetable.hijriOffsetDays),
                timeZoneNote,
              )}
            </AppText>
          </TextBlock>
        </Row>
        <PrayerDayTable schedule={schedule} />
        <DaySessionRows timetable={timetable} day={day} />
        <Row style={{ marginTop: -8 }}>
          <Column isExpanded>
            <TimetableFootnote timetable={timetable} days={[day]} />
          </Column>
          <TextButton
            label={t('finder.detail.month')}
            trailingIcon="chevron-right"
            to={{ screen: 'PrayerMonth', params: { organizationId: id } }}
          />
        </Row>
      </Card>
      <TimetableNotices timetable={timetable} followedMosque={followedMosque} />
    </>
  );
}
