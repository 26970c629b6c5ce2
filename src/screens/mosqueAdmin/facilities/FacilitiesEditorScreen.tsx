import { FACILITY_KINDS, facilityListSchema, type Facility } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { FormScreen } from '../../../components/forms/FormScreen';
import { Grid } from '../../../components/layout/Grid';
import { useAppForm } from '../../../hooks/useAppForm';
import { useWrite } from '../../../hooks/useWrite';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { saveFacilities } from '../../../services/profileApi';
import { generateId } from '../../../utils/generateId';
import { OrganizationLoader, type OrganizationEditorProps } from '../OrganizationLoader';
import { TileGridPlaceholder } from '../TileGridPlaceholder';
import { CustomFacilitySheet } from './CustomFacilitySheet';
import { FacilityTile } from './FacilityTile';

type FacilityChoice = Omit<Facility, 'id'>;

const STANDARD_CHOICES = FACILITY_KINDS.filter(kind => kind !== 'other').map(
  (kind): FacilityChoice => ({ kind, name: '' }),
);

function isSameFacility(first: FacilityChoice, second: FacilityChoice): boolean {
  return first.kind === second.kind && first.name === second.name;
}

function FacilitiesForm({ organization }: OrganizationEditorProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const [isAddingCustom, setIsAddingCustom] = useState(false);
  const form = useAppForm({
    schema: facilityListSchema,
    defaultValues: { facilities: organization.facilities },
    onSubmit: input =>
      sendWrite(saveFacilities(organization.id, input.facilities), t('profile.facilities.saved')),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'facilities' });
  const facilities = field.value;

  function setChoiceChecked(choice: FacilityChoice, isChecked: boolean): void {
    const others = facilities.filter(facility => !isSameFacility(facility, choice));
    field.onChange(isChecked ? [...others, { ...choice, id: generateId() }] : others);
  }

  function renderChoice(choice: FacilityChoice): ReactNode {
    const isChecked = facilities.some(facility => isSameFacility(facility, choice));
    return (
      <FacilityTile
        key={choice.kind + choice.name}
        kind={choice.kind}
        label={choice.name || t(`common.facilities.${choice.kind}`)}
        isChecked={isChecked}
        onPress={() => setChoiceChecked(choice, !isChecked)}
      />
    );
  }

  return (
    <FormScreen
      form={form}
      isNarrow={false}
      title={t('profile.facilities.title')}
      subtitle={t('profile.facilities.subtitle', { number: facilities.length })}
      actions={[
        {
          icon: 'plus',
          label: t('profile.facilities.addCustom'),
          onPress: () => setIsAddingCustom(true),
        },
      ]}
      toolbar={
        fieldState.error?.message ? (
          <Notice tone="danger" message={fieldState.error.message} />
        ) : null
      }
    >
      <Grid columnCount={2} wideColumnCount={4}>
        {[...facilities.filter(({ name }) => name !== ''), ...STANDARD_CHOICES].map(renderChoice)}
      </Grid>
      {isAddingCustom && (
        <CustomFacilitySheet
          onAdd={name => setChoiceChecked({ kind: 'other', name }, true)}
          onClose={() => setIsAddingCustom(false)}
        />
      )}
    </FormScreen>
  );
}

export function FacilitiesEditorScreen({ route }: RouteScreenProps<'EditFacilities'>): ReactNode {
  const { t } = useTranslation();
  return (
    <OrganizationLoader
      organizationId={route.params.organizationId}
      title={t('profile.facilities.title')}
      placeholder={<TileGridPlaceholder tileCount={STANDARD_CHOICES.length} tileHeight={95} />}
    >
      {organization => <FacilitiesForm organization={organization} />}
    </OrganizationLoader>
  );
}
