import { organizationProfileSchema } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { Grid } from '../../../components/layout/Grid';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { useAppForm } from '../../../hooks/useAppForm';
import { useWrite } from '../../../hooks/useWrite';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { saveOrganizationProfile } from '../../../services/profileApi';
import { NameAndAddressFields } from '../../onboarding/NameAndAddressFields';
import { PositionField } from '../../onboarding/PositionField';
import { TimeZoneField } from '../../onboarding/TimeZoneField';
import { OrganizationLoader, type OrganizationEditorProps } from '../OrganizationLoader';
import { MarkdownField } from './MarkdownField';

function ProfileForm({ organization }: OrganizationEditorProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const { id, name, address, phone, website, about, latitude, longitude, timetable } = organization;
  const form = useAppForm({
    schema: organizationProfileSchema,
    defaultValues: {
      name,
      address,
      phone,
      website,
      about,
      position: { latitude, longitude },
      timeZone: timetable.timeZone,
    },
    onSubmit: profile => sendWrite(saveOrganizationProfile(id, profile), t('profile.saved')),
  });
  const { field: timeZoneField } = useController({ control: form.control, name: 'timeZone' });

  return (
    <FormScreen
      form={form}
      isNarrow={false}
      title={t('profile.title')}
      subtitle={t('profile.subtitle')}
    >
      <NameAndAddressFields form={form} nextFieldName="phone" />
      <Grid wideColumnCount={2} gap={16}>
        <TextField
          form={form}
          name="phone"
          icon="phone-outline"
          label={t('profile.phone')}
          inputMode="tel"
          nextFieldName="website"
        />
        <TextField
          form={form}
          name="website"
          icon="web"
          label={t('profile.website')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Grid>
      <MarkdownField
        form={form}
        name="about"
        label={t('profile.about.label')}
        hint={t('profile.about.hint')}
      />
      <Grid wideColumnCount={2} gap={16}>
        <PositionField
          form={form}
          name="position"
          label={t('profile.position')}
          onTimeZoneSuggested={timeZoneField.onChange}
        />
        <TimeZoneField
          timeZone={timeZoneField.value}
          hint={t('profile.timeZoneHint')}
          onChange={timeZoneField.onChange}
        />
      </Grid>
    </FormScreen>
  );
}

export function ProfileEditorScreen({ route }: RouteScreenProps<'EditOrganization'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OrganizationLoader
      organizationId={route.params.organizationId}
      title={t('profile.title')}
      placeholder={<LoadingPlaceholder shape="fields" count={6} wideColumnCount={2} />}
    >
      {organization => <ProfileForm organization={organization} />}
    </OrganizationLoader>
  );
}
