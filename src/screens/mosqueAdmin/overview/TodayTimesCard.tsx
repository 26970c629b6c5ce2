import { PRAYERS, type OrganizationDetail, type Prayer } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SkyBackground } from '../../../components/artwork/SkyBackground';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { TextButton } from '../../../components/common/TextButton';
import { Column, Row } from '../../../components/layout/Flex';
import { JumuahRow } from '../../../components/prayer/JumuahRow';
import { PrayerSourceLabel } from '../../../components/prayer/PrayerSourceLabel';
import { TimeText } from '../../../components/prayer/TimeText';
import { RADII, type AppTheme } from '../../../constants/theme';
import { useStyles } from '../../../hooks/useAppTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { usePrayerSchedule } from '../../../hooks/usePrayerSchedule';
import { joinDetails } from '../../../utils/joinDetails';

export function TodayTimesCard({ mosque }: { mosque: OrganizationDetail }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate, formatHijriDate } = useFormatters();
  const isCompact = useIsCompact();
  const { timetable } = mosque;
  const { today, day, nextCall, skyPeriod, timeZoneNote } = usePrayerSchedule(timetable);

  function renderPrayer(prayer: Prayer): ReactNode {
    const { adhan, iqamah } = day[prayer];
    return (
      <Column
        key={prayer}
        accessible
        align="center"
        gap={0}
        style={[
          styles.prayer,
          nextCall?.prayer === prayer && nextCall.day.date === today && styles.nextPrayer,
        ]}
      >
        <AppText variant="caption" color="secondary">
          {t(`prayer.names.${prayer}`)}
        </AppText>
        <TimeText isDayPeriodHidden={isCompact} weight="bold" time={adhan?.time} />
        {iqamah && (
          <TimeText
            isDayPeriodHidden={isCompact}
            variant="caption"
            weight="bold"
            color="primary"
            time={iqamah.time}
          />
        )}
      </Column>
    );
  }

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
        <Row gap={0} align="stretch" isWrapping>
          {PRAYERS.map(renderPrayer)}
        </Row>
        <JumuahRow timetable={timetable} date={today} />
      </Column>
    </Card>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    sky: { minHeight: 128, paddingTop: 16, paddingHorizontal: 16, paddingBottom: 44 },
    times: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 },
    prayer: { flexGrow: 1, paddingVertical: 8, paddingHorizontal: 4, borderRadius: RADII.tile },
    nextPrayer: { backgroundColor: colors.primaryTint },
  });
