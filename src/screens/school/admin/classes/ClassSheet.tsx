import { schoolClassSchema, type Program, type SchoolClass } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../../components/forms/NumberField';
import { SelectField } from '../../../../components/forms/SelectField';
import { toNamedOptions } from '../../shared/schoolOptions';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { SchoolRecordSheet } from '../SchoolRecordSheet';

const DEFAULT_CAPACITY = 20;

interface ClassSheetProps extends SchoolSheetProps {
  programs: Program[];
  schoolClass?: SchoolClass;
  onRemoved?: () => void;
}

export function ClassSheet({ programs, schoolClass, ...sheetProps }: ClassSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SchoolRecordSheet
      {...sheetProps}
      kind="class"
      record={schoolClass}
      schema={schoolClassSchema}
      defaultValues={
        schoolClass ?? {
          name: '',
          capacity: DEFAULT_CAPACITY,
          programId: null,
          firstSectionName: t('school.defaultSectionName'),
        }
      }
      nextFieldName="capacity"
    >
      {form => (
        <>
          <NumberField
            form={form}
            name="capacity"
            inputMode="numeric"
            label={t('school.classes.capacity')}
            hint={t('school.classes.capacityHint')}
          />
          {programs.length > 0 && (
            <SelectField
              form={form}
              name="programId"
              label={t('school.program')}
              hint={t('school.classes.programHint')}
              options={[
                { value: null, label: t('school.classes.noProgram') },
                ...toNamedOptions(programs),
              ]}
            />
          )}
        </>
      )}
    </SchoolRecordSheet>
  );
}
