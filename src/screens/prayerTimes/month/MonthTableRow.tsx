import {
  formatHijriDayMonth,
  FRIDAY,
  getDateParts,
  getWeekday,
  isReplacedByJumuah,
  type DailyTime,
  type PrayerDay,
  type ScheduledTime,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from '../../../components/common/AppText';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Column, Row } from '../../../components/layout/Flex';
import { PrayerSourceLabel } from '../../../components/prayer/PrayerSourceLabel';
import { TimeText } from '../../../components/prayer/TimeText';
import type { AppTheme } from '../../../constants/theme';
import { useStyles } from '../../../hooks/useAppTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { MAX_FONT_SCALE, useMonthTableLayout } from './useMonthTableLayout';

interface MonthTableRowProps {
  day: PrayerDay;
  hijriOffsetDays: number;
  isToday: boolean;
  /** The prayers whose iqamah changes on this day. */
  changedPrayers: DailyTime[];
  hasSourceLabel: boolean;
}

function listCongregationTimes(day: PrayerDay, dailyTime: DailyTime): ScheduledTime[] {
  if (isReplacedByJumuah(day, dailyTime)) {
    return day.jumuahSessions;
  }
  const iqamah = dailyTime === 'sunrise' ? null : day[dailyTime].iqamah;
  return iqamah ? [iqamah] : [];
}

export function MonthTableRow({
  day,
  hijriOffsetDays,
  isToday,
  changedPrayers,
  hasSourceLabel,
}: MonthTableRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime, language } = useFormatters();
  const styles = useStyles(createStyles);
  const { dailyTimes, isSingleLine, dateCellStyle } = useMonthTableLayout();
  const hasIqamah = dailyTimes.some(dailyTime => listCongregationTimes(day, dailyTime).length > 0);
  const Cell = isSingleLine ? Row : Column;
  const lightTextProps: AppTextProps = {
    variant: isSingleLine ? 'body' : 'caption',
    color: isToday ? 'onPrimary' : 'secondary',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
  const boldTextProps: AppTextProps = {
    ...lightTextProps,
    weight: 'bold',
    color: isToday ? 'onPrimary' : 'text',
  };

  function renderTimesCell(dailyTime: DailyTime): ReactNode {
    const adhan = dailyTime === 'sunrise' ? day.sunrise : day[dailyTime].adhan;
    return (
      <Cell key={dailyTime} isExpanded align="center" justify="center" gap={isSingleLine ? 8 : 0}>
        <TimeText
          {...lightTextProps}
          isDayPeriodHidden
          align="center"
          time={adhan?.time}
          isEstimated={day.estimatedTimes.includes(dailyTime)}
        />
        <View>
          {listCongregationTimes(day, dailyTime).map(({ time }) => (
            <TimeText
              key={time}
              {...boldTextProps}
              isDayPeriodHidden
              time={time}
              style={changedPrayers.includes(dailyTime) && styles.changedTime}
            />
          ))}
        </View>
      </Cell>
    );
  }

  return (
    <View
      accessible
      style={[
        styles.row,
        getWeekday(day.date) === FRIDAY && styles.fridayRow,
        isToday && styles.todayRow,
      ]}
    >
      <Row gap={0} align={hasIqamah && !isSingleLine ? 'flex-start' : 'center'}>
        <Cell gap={0} style={dateCellStyle}>
          <AppText {...boldTextProps} style={isSingleLine && styles.singleLineDate}>
            {isToday
              ? t('common.today')
              : `${formatDate(day.date, 'weekdayShort')} ${getDateParts(day.date).day}`}
          </AppText>
          <AppText
            {...lightTextProps}
            variant={isSingleLine ? 'caption' : 'label'}
            weight="medium"
            numberOfLines={1}
          >
            {formatHijriDayMonth(day.date, hijriOffsetDays, language)}
          </AppText>
        </Cell>
        {dailyTimes.map(renderTimesCell)}
      </Row>
      {(hasSourceLabel || day.specialPrayers.length > 0) && (
        <Row isWrapping gap={4} style={{ paddingHorizontal: dateCellStyle.paddingStart }}>
          {hasSourceLabel && <PrayerSourceLabel source={day.source} />}
          {day.specialPrayers.map(({ id, name, times }) => (
            <StatusLabel
              key={id}
              tone="primary"
              icon="star-crescent"
              label={joinDetails(name, ...times.map(formatTime))}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    row: {
      gap: 4,
      paddingEnd: 2,
      paddingVertical: 8,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    fridayRow: { backgroundColor: colors.muted },
    todayRow: { backgroundColor: colors.primary },
    singleLineDate: { minWidth: 64, paddingEnd: 8 },
    changedTime: {
      marginHorizontal: -4,
      paddingHorizontal: 4,
      borderRadius: 6,
      overflow: 'hidden',
      color: colors.info,
      backgroundColor: colors.infoTint,
    },
  });
}
