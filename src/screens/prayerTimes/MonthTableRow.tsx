import {
  DAILY_TIMES,
  formatHijriDayMonth,
  getDateParts,
  PRAYERS,
  type DailyTime,
  type PrayerDay,
  type ScheduledTime,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../components/common/AppText';
import { Column, Row } from '../../components/layout/Flex';
import { TimeText } from '../../components/prayer/TimeText';
import type { AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWide } from '../../hooks/useIsWide';
import { joinDetails } from '../../utils/joinDetails';

/** Six columns overlap on a phone at a larger size. Prayer times shows any day at full size. */
const MAX_FONT_SCALE = 1.2;

function TableText(props: AppTextProps): ReactNode {
  return <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

function useColumnNames(): readonly DailyTime[] {
  return useIsWide() ? DAILY_TIMES : PRAYERS;
}

function listCongregationTimes(day: PrayerDay, name: DailyTime): ScheduledTime[] {
  if (name === 'dhuhr' && day.jumuahSessions.length > 0) {
    return day.jumuahSessions;
  }
  const iqamah = name === 'sunrise' ? null : day[name].iqamah;
  return iqamah ? [iqamah] : [];
}

function TimesCell({ day, name }: { day: PrayerDay; name: DailyTime }): ReactNode {
  const isWide = useIsWide();
  const textProps = {
    variant: isWide ? 'body' : 'caption',
    isDayPeriodHidden: !isWide,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  const adhan = name === 'sunrise' ? day.sunrise : day[name].adhan;
  return (
    <Column
      isExpanded
      align="center"
      justify="center"
      gap={0}
      style={isWide && { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 }}
    >
      <TimeText
        {...textProps}
        color="secondary"
        align="center"
        time={adhan?.time}
        isEstimated={day.estimatedTimes.includes(name)}
      />
      {listCongregationTimes(day, name).map(({ time }) => (
        <TimeText key={time} {...textProps} weight="bold" time={time} />
      ))}
    </Column>
  );
}

export function MonthTableHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Row gap={0} style={styles.header}>
      <TableText variant="label" color="secondary" style={styles.dateCell}>
        {t('prayer.date')}
      </TableText>
      {useColumnNames().map(name => (
        <TableText
          key={name}
          variant="label"
          color="secondary"
          align="center"
          style={styles.timeHeading}
        >
          {t(`prayer.names.${name}`)}
        </TableText>
      ))}
    </Row>
  );
}

export function MonthTableRow({
  day,
  hijriOffsetDays,
  isToday,
}: {
  day: PrayerDay;
  hijriOffsetDays: number;
  isToday: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime, language } = useFormatters();
  const styles = useStyles(createStyles);

  return (
    <View accessible style={[styles.row, isToday && styles.todayRow]}>
      <Row gap={0}>
        <View style={styles.dateCell}>
          <TableText variant="caption" weight="bold" color={isToday ? 'primary' : 'text'}>
            {isToday
              ? t('common.today')
              : `${formatDate(day.date, 'weekdayShort')} ${getDateParts(day.date).day}`}
          </TableText>
          <TableText variant="label" weight="medium" color="secondary">
            {formatHijriDayMonth(day.date, hijriOffsetDays, language)}
          </TableText>
          {day.source === 'calculated' && (
            <TableText variant="label" color="warning">
              {t('prayer.calculated')}
            </TableText>
          )}
        </View>
        {useColumnNames().map(name => (
          <TimesCell key={name} day={day} name={name} />
        ))}
      </Row>
      {day.specialPrayers.map(({ id, name, times }) => (
        <TableText key={id} variant="label" color="primary">
          {joinDetails(name, ...times.map(formatTime))}
        </TableText>
      ))}
    </View>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    header: { paddingStart: 13, paddingEnd: 5, marginBottom: -4 },
    row: { gap: 4, paddingStart: 12, paddingEnd: 4, paddingVertical: 8 },
    todayRow: { backgroundColor: colors.primaryTint },
    dateCell: { width: '21%', maxWidth: 96 },
    timeHeading: { flex: 1 },
  });
}
