import {
  canReadRegister,
  getDateParts,
  getTeachingRights,
  isSectionMeetingDate,
  type CalendarDate,
  type RegisterKey,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../../../components/animations/AnimatedPressable';
import { AppText } from '../../../../components/common/AppText';
import { ChipGroup } from '../../../../components/common/ChipGroup';
import {
  DENSE_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  type AppTheme,
} from '../../../../constants/theme';
import { useStyles } from '../../../../hooks/useAppTheme';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { useTeachingSchool } from '../../shared/useTeachingSchool';
import { MonthCalendar } from '../MonthCalendar';
import { MonthStepper } from '../MonthStepper';
import { listRegisterOptions } from '../registerOptions';

interface RegisterPickerProps {
  registerKey: RegisterKey;
  onSelect: (key: RegisterKey) => unknown;
}

export function RegisterPicker({ registerKey, onSelect }: RegisterPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles(createStyles);
  const today = useSchoolToday(registerKey.organizationId);
  const school = useTeachingSchool(registerKey.organizationId).currentData;
  const section = school?.sections.find(({ id }) => id === registerKey.sectionId);
  const [monthDate, setMonthDate] = useState(registerKey.date);

  /** False on the dates outside a substitute's delegation. */
  function canReadDate(date: CalendarDate): boolean {
    return (
      !school ||
      !section ||
      canReadRegister(getTeachingRights(school, section, date), registerKey.subjectId)
    );
  }

  function renderDay(date: CalendarDate): ReactNode {
    const isSelected = date === registerKey.date;
    const isDisabled = date > today || !canReadDate(date);
    const isMeetingDate =
      school !== undefined && isSectionMeetingDate(school, registerKey.sectionId, date);
    const unselectedColor = isMeetingDate ? 'primary' : 'secondary';
    return (
      <AnimatedPressable
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDate(date, 'weekdayDayMonth')}
        disabled={isDisabled}
        onPress={() => onSelect({ ...registerKey, date })}
        style={[
          styles.day,
          isMeetingDate && styles.meetingDay,
          isSelected && styles.selectedDay,
          isDisabled && styles.disabledDay,
        ]}
      >
        <AppText
          weight="bold"
          color={isSelected ? 'onPrimary' : unselectedColor}
          isNumeric
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        >
          {getDateParts(date).day}
        </AppText>
      </AnimatedPressable>
    );
  }

  return (
    <>
      {school && section && (
        <ChipGroup
          accessibilityLabel={t('attendance.register')}
          options={listRegisterOptions(
            getTeachingRights(school, section, registerKey.date),
            section.subjects,
          )}
          value={registerKey.subjectId}
          onChange={subjectId => onSelect({ ...registerKey, subjectId })}
        />
      )}
      <MonthStepper date={monthDate} today={today} onChange={setMonthDate} />
      <MonthCalendar date={monthDate} renderDay={renderDay} />
      <AppText variant="caption" color="secondary" align="center">
        {t('attendance.meetingDaysHint')}
      </AppText>
    </>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    day: {
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.tile,
    },
    meetingDay: { backgroundColor: colors.primaryTint },
    selectedDay: { backgroundColor: colors.primary },
    disabledDay: { opacity: 0.4 },
  });
}
