import { getDateParts, type AttendanceStatus, type CalendarDate } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { DENSE_MAX_FONT_SCALE, RADII, TONE_COLORS } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useFormatters } from '../../../../hooks/useFormatters';
import { joinDetails } from '../../../../utils/joinDetails';
import { STATUS_TONES } from '../attendanceAppearance';

interface AttendanceDayProps {
  date: CalendarDate;
  status: AttendanceStatus | undefined;
  holidayName: string | undefined;
  isToday: boolean;
}

export function AttendanceDay({
  date,
  status,
  holidayName,
  isToday,
}: AttendanceDayProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const { foreground, background } = TONE_COLORS[status ? STATUS_TONES[status] : 'neutral'];
  const description = status ? t(`attendance.statuses.${status}`) : holidayName;

  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(formatDate(date, 'weekdayDayMonth'), description)}
      style={[
        styles.day,
        description !== undefined && { backgroundColor: colors[background] },
        isToday && { borderWidth: 2, borderColor: colors.primary },
      ]}
    >
      <AppText
        weight={status ? 'bold' : 'medium'}
        color={foreground}
        isNumeric
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
      >
        {getDateParts(date).day}
      </AppText>
      {status !== undefined && (
        <AppText variant="label" color={foreground} maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
          {t(`attendance.initials.${status}`)}
        </AppText>
      )}
      {status === undefined && holidayName !== undefined && (
        <Icon name="beach" size={14} color="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: 46, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.tile },
});
