import { ORGANIZATION_TYPES } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { SelectField } from '../../components/forms/SelectField';
import { ORGANIZATION_ICONS } from '../../constants/icons';
import type { AppForm } from '../../hooks/useAppForm';
import { NameAndAddressFields } from './NameAndAddressFields';
import type { RegistrationDraft } from './registrationSteps';
import { TimeZoneField } from './TimeZoneField';

interface RegistrationDetailsFieldsProps {
  form: AppForm<RegistrationDraft>;
  timeZone: string;
  onTimeZoneChange: (timeZone: string) => void;
}

export function RegistrationDetailsFields({
  form,
  timeZone,
  onTimeZoneChange,
}: RegistrationDetailsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'isTimeZoneConfirmed',
  });
  const typeOptions = ORGANIZATION_TYPES.map(type => ({
    value: type,
    label: t(`common.organizationTypes.${type}`),
    icon: ORGANIZATION_ICONS[type],
  }));

  return (
    <>
      <SelectField
        form={form}
        name="type"
        appearance="chips"
        label={t('onboarding.register.type')}
        options={typeOptions}
      />
      <NameAndAddressFields form={form} />
      <TimeZoneField
        timeZone={timeZone}
        errorMessage={fieldState.error?.message}
        onChange={onTimeZoneChange}
      >
        <ListRow
          title={t('onboarding.timeZone.confirm')}
          selection={{ role: 'checkbox', isChecked: Boolean(field.value) }}
          onPress={() => field.onChange(!field.value)}
        />
      </TimeZoneField>
    </>
  );
}
