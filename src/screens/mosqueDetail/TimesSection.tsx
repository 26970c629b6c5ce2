import { PRAYERS, type OrganizationSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { TextButton } from '../../components/common/TextButton';
import { Column, Row } from '../../components/layout/Flex';
import { DaySessionRows } from '../../components/prayer/DaySessionRows';
import { PrayerSourceLabel } from '../../components/prayer/PrayerSourceLabel';
import { TimetableFootnote } from '../../components/prayer/TimetableFootnote';
import { TimetableNotices } from '../../components/prayer/TimetableNotices';
import { usePrayerSchedule } from '../../hooks/usePrayerSchedule';
import { joinDetails } from '../../utils/joinDetails';
import { PrayerColumns } from '../../components/prayer/PrayerColumns';

export function TimesSection({
  mosque: { id, timetable },
}: {
  mosque: OrganizationSummary;
}): ReactNode {
  const { t } = useTranslation();
  const schedule = usePrayerSchedule(timetable);
  const { day, timeZoneNote } = schedule;
  const hasIqamah = PRAYERS.some(prayer => day[prayer].iqamah);

  return (
    <>
      <Card accessibilityLabel={t('finder.detail.todaysTimes')} style={{ paddingBottom: 4 }}>
        <Row>
          <Column isExpanded gap={0}>
            <AppText weight="bold">{t('finder.detail.todaysTimes')}</AppText>
            <AppText variant="caption" color="secondary">
              {joinDetails(
                hasIqamah ? t('finder.detail.adhanAndIqamah') : t('prayer.adhan'),
                timeZoneNote,
              )}
            </AppText>
          </Column>
          <PrayerSourceLabel source={day.source} />
        </Row>
        <PrayerColumns isProminent schedule={schedule} />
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
      <TimetableNotices timetable={timetable} />
    </>
  );
}
