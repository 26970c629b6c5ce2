import {
  formatWeekday,
  ISO_WEEKDAYS,
  SCHOOL_CURRENCIES,
  schoolSettingsSchema,
  type SchoolStructure,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { MultiChoiceField } from '../../../../components/forms/MultiChoiceField';
import { SelectField } from '../../../../components/forms/SelectField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useWrite } from '../../../../hooks/useWrite';
import { saveSchoolSettings } from '../../../../services/schoolApi';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';

export function SchoolSettingsSheet({
  organizationId,
  school,
  onClose,
}: SchoolSheetProps & { school: SchoolStructure }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const sendWrite = useWrite();
  const { currency, teachingWeekdays, hasSavedSettings } = school;
  const form = useAppForm({
    schema: schoolSettingsSchema,
    defaultValues: hasSavedSettings
      ? { currency, teachingWeekdays }
      : { currency: '', teachingWeekdays: [] },
    async onSubmit(settings) {
      await sendWrite(saveSchoolSettings(organizationId, settings), t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t('school.settings.title')} onClose={onClose}>
      <MultiChoiceField
        form={form}
        name="teachingWeekdays"
        label={t('school.settings.weekdays')}
        options={ISO_WEEKDAYS.map(value => ({
          value,
          label: formatWeekday(value, 'weekdayShort', language),
        }))}
      />
      <SelectField
        form={form}
        name="currency"
        label={t('school.settings.currency')}
        hint={hasSavedSettings ? t('school.settings.currencyHint') : undefined}
        options={SCHOOL_CURRENCIES.map(value => ({
          value,
          label: t(`school.currencies.${value}`),
          description: value,
        })).sort((first, second) => first.label.localeCompare(second.label))}
      />
    </FormSheet>
  );
}
