import {
  ASR_SCHOOLS,
  CALCULATION_METHODS,
  DAILY_TIMES,
  HIGH_LATITUDE_RULES,
  prayerSettingsSchema,
  resolvePrayerDay,
  type PrayerSettingsInput,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/common/RowGroup';
import { FieldLayout } from '../../../components/forms/FieldLayout';
import { FormSheet } from '../../../components/forms/FormSheet';
import { SelectField } from '../../../components/forms/SelectField';
import { useAppForm } from '../../../hooks/useAppForm';
import type { AdminTimetable } from '../timetable/useAdminTimetable';
import { OffsetStepperRow } from './OffsetStepperRow';

interface CalculationSheetProps {
  admin: AdminTimetable;
  settings: PrayerSettingsInput;
  onSave: (settings: PrayerSettingsInput) => Promise<unknown>;
  onClose: () => void;
}

export function CalculationSheet({
  admin,
  settings,
  onSave,
  onClose,
}: CalculationSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: prayerSettingsSchema,
    defaultValues: settings,
    onSubmit: values => onSave(values).then(onClose),
  });
  const { calculation } = form.watch();
  const previewDay = resolvePrayerDay(
    { ...admin.timetable, calculation, enteredDays: [] },
    admin.today,
  );

  return (
    <FormSheet
      form={form}
      title={t('timetable.calculation.formTitle')}
      subtitle={t('timetable.calculation.hint')}
      onClose={onClose}
    >
      <SelectField
        form={form}
        name="calculation.method"
        label={t('prayer.method')}
        options={CALCULATION_METHODS.map(value => ({ value, label: t(`prayer.methods.${value}`) }))}
      />
      <SelectField
        form={form}
        name="calculation.asrSchool"
        label={t('prayer.asrSchool')}
        appearance="chips"
        options={ASR_SCHOOLS.map(value => ({ value, label: t(`prayer.asrSchools.${value}`) }))}
      />
      <SelectField
        form={form}
        name="calculation.highLatitudeRule"
        label={t('timetable.calculation.highLatitude')}
        hint={t('timetable.calculation.highLatitudeHint')}
        options={HIGH_LATITUDE_RULES.map(value => ({
          value,
          label: t(`timetable.calculation.highLatitudeRules.${value}`),
        }))}
      />
      <FieldLayout label={t('timetable.calculation.offsets')}>
        <RowGroup>
          {DAILY_TIMES.map(name => (
            <OffsetStepperRow
              key={name}
              name={name}
              time={name === 'sunrise' ? previewDay.sunrise.time : previewDay[name].adhan?.time}
              offsetMinutes={calculation.offsetMinutes[name] ?? 0}
              onChange={minutes =>
                form.setValue(`calculation.offsetMinutes.${name}`, minutes, { shouldDirty: true })
              }
            />
          ))}
        </RowGroup>
      </FieldLayout>
    </FormSheet>
  );
}
