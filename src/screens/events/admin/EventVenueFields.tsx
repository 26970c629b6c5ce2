import type { EventFormValues } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/common/RowGroup';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { TextField } from '../../../components/forms/TextField';
import { Section } from '../../../components/layout/Section';
import { PositionPicker } from '../../../components/map/PositionPicker';
import type { AppForm } from '../../../hooks/useAppForm';
import { organizationsApi } from '../../../services/organizationsApi';

interface EventVenueFieldsProps {
  form: AppForm<EventFormValues>;
  organizationId: string;
}

export function EventVenueFields({ form, organizationId }: EventVenueFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: position } = useController({ control: form.control, name: 'position' });
  const [fetchOrganization] = organizationsApi.useLazyGetOrganizationQuery();

  /** The pin starts at the organization, from where the admin moves it. */
  async function setIsOffSite(isOffSite: boolean): Promise<void> {
    if (!isOffSite) {
      position.onChange(null);
      return;
    }
    const { latitude, longitude } = await fetchOrganization(organizationId, true).unwrap();
    position.onChange({ latitude, longitude });
  }

  return (
    <Section title={t('events.manage.where')}>
      <RowGroup>
        <SwitchRow
          icon="map-marker-plus-outline"
          title={t('events.form.isOffSite')}
          subtitle={t('events.form.isOffSiteHint')}
          value={position.value !== null}
          onChange={setIsOffSite}
        />
      </RowGroup>
      <TextField
        form={form}
        name="venue"
        label={position.value ? t('events.form.venue') : t('events.form.room')}
      />
      {position.value && <PositionPicker value={position.value} onChange={position.onChange} />}
    </Section>
  );
}
