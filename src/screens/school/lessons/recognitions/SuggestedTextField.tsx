import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../../components/common/ChipGroup';
import type { FieldProps } from '../../../../components/forms/fieldProps';
import { TextField } from '../../../../components/forms/TextField';
import { Column } from '../../../../components/layout/Flex';

/** A text field with chips that fill it in. */
export function SuggestedTextField<Values extends FieldValues>({
  suggestions,
  ...fieldProps
}: FieldProps<Values> & { suggestions: string[] }): ReactNode {
  const { t } = useTranslation();
  const { form, name, label } = fieldProps;
  const value: string = useWatch({ control: form.control, name });
  return (
    <Column gap={4}>
      <TextField {...fieldProps} />
      <ChipGroup
        accessibilityLabel={t('lessons.recognitions.suggestions', { label })}
        options={suggestions.map(text => ({ value: text, label: text }))}
        value={value}
        onChange={text =>
          form.setValue(name, text as Values[string], { shouldDirty: true, shouldValidate: true })
        }
      />
    </Column>
  );
}
