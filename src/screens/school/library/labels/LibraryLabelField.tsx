import type { LibraryItemInput, LibraryLabelKind } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldLayout } from '../../../../components/forms/FieldLayout';
import { SelectInput } from '../../../../components/forms/SelectInput';
import type { AppForm } from '../../../../hooks/useAppForm';
import { useGetLibraryQuery } from '../../../../services/libraryApi';
import { toNamedOptions } from '../../shared/schoolOptions';
import { LibraryLabelSheet } from './LibraryLabelSheet';

const NEW_LABEL_VALUE = 'new';

interface LibraryLabelFieldProps {
  organizationId: string;
  form: AppForm<LibraryItemInput>;
  kind: LibraryLabelKind;
  name: 'categoryId' | 'locationId';
}

/** Chooses a category or a location, and can add one without leaving the form. */
export function LibraryLabelField({
  organizationId,
  form,
  kind,
  name,
}: LibraryLabelFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name });
  const labels = useGetLibraryQuery(organizationId).currentData?.[kind] ?? [];
  const [isAdding, setIsAdding] = useState(false);
  const fieldLabel = t(`library.labels.${kind}.field`);

  return (
    <FieldLayout label={fieldLabel}>
      <SelectInput
        accessibilityLabel={fieldLabel}
        options={[
          { value: null, label: t('library.labels.none') },
          ...toNamedOptions(labels),
          { value: NEW_LABEL_VALUE, label: t(`library.labels.${kind}.add`), icon: 'plus' },
        ]}
        value={field.value}
        onChange={value =>
          value === NEW_LABEL_VALUE ? setIsAdding(true) : void field.onChange(value)
        }
      />
      {isAdding && (
        <LibraryLabelSheet
          organizationId={organizationId}
          kind={kind}
          onSaved={field.onChange}
          onClose={() => setIsAdding(false)}
        />
      )}
    </FieldLayout>
  );
}
