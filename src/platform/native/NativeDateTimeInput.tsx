import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createCalendarDate, INTL_LOCALES, toWallClockTime } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/common/Button';
import { PickerButton } from '../../components/forms/PickerButton';
import { Sheet } from '../../components/overlays/Sheet';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppServices } from '../appServices';
import type { DateTimeInputProps } from '../dateTimeInput';

// The system pickers work on Date objects in the device's zone. Only their fields are used, and
// times sit on a date with no clock change.
const CONVERTERS = {
  date: {
    toDate: (value: string): Date => new Date(`${value}T12:00:00`),
    toValue: (date: Date): string =>
      createCalendarDate({
        year: date.getFullYear(),
        month: date.getMonth() + 1,
        day: date.getDate(),
      }),
  },
  time: {
    toDate: (value: string): Date => new Date(`2025-01-15T${value}:00`),
    toValue: (date: Date): string => toWallClockTime(date.getHours() * 60 + date.getMinutes()),
  },
};

export function NativeDateTimeInput({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { colors, isDark } = useAppTheme();
  const language = useLanguage();
  const { formatDate, formatTime, timeFormat } = useFormatters();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const { toDate, toValue } = CONVERTERS[mode];

  function commitDate(date: Date): void {
    setDraftDate(null);
    onChange(toValue(date));
  }

  function openPicker(): void {
    const initialDate = value ? toDate(value) : clock.getNow();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: initialDate,
        is24Hour: timeFormat === '24h',
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setDraftDate(initialDate);
    }
  }

  return (
    <>
      <PickerButton
        accessibilityLabel={accessibilityLabel}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        valueText={
          value && (mode === 'date' ? formatDate(value, 'dayMonthYear') : formatTime(value))
        }
        onPress={openPicker}
      />
      {draftDate && (
        <Sheet
          title={accessibilityLabel}
          onClose={() => setDraftDate(null)}
          footer={
            <Button label={t('common.done')} onPress={() => commitDate(draftDate)} isExpanded />
          }
        >
          <DateTimePicker
            mode={mode}
            value={draftDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            // The time picker keeps the device's locale, which carries its 12 or 24-hour clock.
            locale={mode === 'date' ? INTL_LOCALES[language] : undefined}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setDraftDate(date)}
          />
        </Sheet>
      )}
    </>
  );
}
