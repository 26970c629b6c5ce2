import { ORGANIZATION_TYPES } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { FieldLayout } from '../../components/forms/FieldLayout';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { ORGANIZATION_ICONS } from '../../constants/icons';
import type { AppForm } from '../../hooks/useAppForm';
import type { RegistrationDraft } from './registrationSteps';
import { TimeZoneRow } from './TimeZoneRow';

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
      <TextField
        form={form}
        name="name"
        label={t('profile.name')}
        autoCapitalize="words"
        nextFieldName="address"
      />
      <TextField
        form={form}
        name="address"
        icon="map-marker-outline"
        label={t('profile.address')}
        placeholder={t('profile.addressPlaceholder')}
      />
      <FieldLayout label={t('onboarding.timeZone.label')} errorMessage={fieldState.error?.message}>
        <RowGroup>
          <TimeZoneRow timeZone={timeZone} onChange={onTimeZoneChange} />
          <ListRow
            title={t('onboarding.timeZone.confirm')}
            selection={{ role: 'checkbox', isChecked: Boolean(field.value) }}
            onPress={() => field.onChange(!field.value)}
          />
        </RowGroup>
      </FieldLayout>
    </>
  );
}
