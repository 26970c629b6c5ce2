import type { CarpoolListingInput } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldLayout } from '../../components/forms/FieldLayout';
import { SelectInput } from '../../components/forms/SelectInput';
import type { AppForm } from '../../hooks/useAppForm';
import { useFormatters } from '../../hooks/useFormatters';
import { suggestDeparture } from './listingFormValues';
import { toEventOption, useEventChoices, useOrganizationOptions } from './useDestinationOptions';

export function DestinationFields({ form }: { form: AppForm<CarpoolListingInput> }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const organization = useController({ control: form.control, name: 'organizationId' });
  const { field: eventField } = useController({ control: form.control, name: 'eventId' });
  const organizationOptions = useOrganizationOptions(organization.field.value);
  const events = useEventChoices(organization.field.value, eventField.value);

  function selectOrganization(organizationId: string): void {
    organization.field.onChange(organizationId);
    eventField.onChange(null);
  }

  function selectEvent(eventId: string | null): void {
    eventField.onChange(eventId);
    const event = events.find(({ id }) => id === eventId);
    if (event) {
      const { departureDate, departureTime } = suggestDeparture(event);
      form.setValue('departureDate', departureDate, { shouldValidate: true });
      form.setValue('departureTime', departureTime, { shouldValidate: true });
    }
  }

  return (
    <>
      <FieldLayout
        label={t('carpool.form.organization')}
        hint={organizationOptions.length === 0 ? t('carpool.form.organizationHint') : undefined}
        errorMessage={organization.fieldState.error?.message}
      >
        <SelectInput
          accessibilityLabel={t('carpool.form.organization')}
          options={organizationOptions}
          value={organization.field.value}
          hasError={organization.fieldState.invalid}
          onChange={selectOrganization}
        />
      </FieldLayout>
      {events.length > 0 && (
        <FieldLayout label={t('events.event')}>
          <SelectInput
            accessibilityLabel={t('events.event')}
            options={[
              { value: null, label: t('carpool.form.noEvent') },
              ...events.map(event => toEventOption(event, formatters)),
            ]}
            value={eventField.value}
            onChange={selectEvent}
          />
        </FieldLayout>
      )}
    </>
  );
}
