import { programSchema, type Program } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../../../components/forms/SwitchField';
import { TextField } from '../../../../components/forms/TextField';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { SchoolRecordSheet } from '../SchoolRecordSheet';

export function ProgramSheet({
  program,
  ...sheetProps
}: SchoolSheetProps & { program?: Program }): ReactNode {
  const { t } = useTranslation();
  return (
    <SchoolRecordSheet
      {...sheetProps}
      kind="program"
      record={program}
      schema={programSchema}
      defaultValues={program ?? { name: '', description: '', isAcceptingApplications: true }}
      nextFieldName="description"
    >
      {form => (
        <>
          <TextField
            form={form}
            name="description"
            multiline
            label={t('school.programs.description')}
            hint={t('school.programs.descriptionHint')}
          />
          <SwitchField
            form={form}
            name="isAcceptingApplications"
            label={t('school.programs.acceptApplications')}
          />
        </>
      )}
    </SchoolRecordSheet>
  );
}
