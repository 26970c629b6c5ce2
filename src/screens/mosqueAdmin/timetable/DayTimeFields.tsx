import {
  DAILY_TIMES,
  getDailyTimeName,
  parseTimeText,
  type DayTimeField,
  type EnteredPrayerDay,
  type TypedDay,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { BareTextInput } from '../../../components/forms/BareTextInput';
import { InputFrame } from '../../../components/forms/InputFrame';
import { Column, Row } from '../../../components/layout/Flex';
import { PRAYER_ICONS } from '../../../constants/icons';
import { DENSE_MAX_FONT_SCALE } from '../../../constants/theme';
import type { AppForm } from '../../../hooks/useAppForm';
import { EMPTY_TIME_MARK } from './dayAppearance';
import { describeTimeField } from './timetableTexts';
import { useFormatFieldTime } from './useFormatFieldTime';

interface TimeTextFieldProps {
  form: AppForm<TypedDay>;
  name: DayTimeField;
  placeholder: string;
}

function TimeTextField({ form, name, placeholder }: TimeTextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const formatFieldTime = useFormatFieldTime();
  const [isFocused, setIsFocused] = useState(false);

  function finishTyping(): void {
    setIsFocused(false);
    const time = parseTimeText(field.value, getDailyTimeName(name));
    field.onChange(formatFieldTime(time, name) || field.value);
  }

  return (
    <Column isExpanded gap={4}>
      <InputFrame isFocused={isFocused} hasError={fieldState.invalid}>
        <BareTextInput
          ref={field.ref}
          aria-label={describeTimeField(name)}
          value={field.value}
          placeholder={placeholder || EMPTY_TIME_MARK}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={finishTyping}
          onSubmitEditing={Platform.OS === 'web' ? form.submit : undefined}
          style={styles.input}
        />
      </InputFrame>
      {fieldState.error && (
        <AppText role="alert" variant="label" weight="medium" color="danger" align="center">
          {fieldState.error.message}
        </AppText>
      )}
    </Column>
  );
}

interface DayTimeFieldsProps {
  form: AppForm<TypedDay>;
  /** The sunrise and iqamah times that apply while their fields are blank. */
  fallbackTimes: EnteredPrayerDay;
}

export function DayTimeFields({ form, fallbackTimes }: DayTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatFieldTime = useFormatFieldTime();
  return (
    <Column gap={8}>
      <Row>
        <Column isExpanded />
        {(['adhan', 'iqamah'] as const).map(kind => (
          <AppText
            key={kind}
            variant="label"
            color="secondary"
            align="center"
            style={styles.expanded}
          >
            {t(`prayer.${kind}`).toUpperCase()}
          </AppText>
        ))}
      </Row>
      {DAILY_TIMES.map(name => (
        <Row key={name} align="flex-start">
          <Row isExpanded style={styles.name}>
            <Icon name={PRAYER_ICONS[name]} size={20} color="primary" />
            <AppText weight="bold" maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
              {t(`prayer.names.${name}`)}
            </AppText>
          </Row>
          {name === 'sunrise' ? (
            <>
              <TimeTextField
                form={form}
                name={name}
                placeholder={formatFieldTime(fallbackTimes.sunrise, name)}
              />
              <Column isExpanded />
            </>
          ) : (
            <>
              <TimeTextField
                form={form}
                name={`${name}.adhan`}
                placeholder={t('prayer.notListed')}
              />
              <TimeTextField
                form={form}
                name={`${name}.iqamah`}
                placeholder={formatFieldTime(fallbackTimes[name].iqamah, `${name}.iqamah`)}
              />
            </>
          )}
        </Row>
      ))}
      <AppText variant="caption" color="secondary">
        {t('timetable.day.blankHint')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  expanded: { flex: 1 },
  name: { minHeight: 48 },
  input: { textAlign: 'center', fontVariant: ['tabular-nums'], marginHorizontal: -10 },
});
