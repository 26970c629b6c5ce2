import { formatSectionName, type SchoolStructure } from '@riwaq/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../../../components/forms/fieldProps';
import { SelectField } from '../../../../components/forms/SelectField';
import { QueryView } from '../../../../components/states/QueryView';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import type { Option } from '../../../../types/option';
import { listProgramSections } from '../../shared/listProgramSections';
import { describeFreeSeats } from '../../shared/schoolOptions';

interface EnrolmentSectionFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'form' | 'name'
> {
  organizationId: string;
  /** Lists this program's sections first. */
  programId?: string;
}

/** Chooses the section that a student joins, showing the free seats of each. */
export function EnrolmentSectionField<Values extends FieldValues>({
  organizationId,
  programId,
  ...fieldProps
}: EnrolmentSectionFieldProps<Values>): ReactNode {
  const { t } = useTranslation();

  function listOptions(school: SchoolStructure): Option<string>[] {
    return [...new Set([...listProgramSections(school, programId), ...school.sections])].map(
      section => ({
        value: section.id,
        label: formatSectionName(section),
        description: describeFreeSeats(section),
      }),
    );
  }

  return (
    <QueryView isCompact query={useGetSchoolQuery(organizationId)}>
      {school => (
        <SelectField
          {...fieldProps}
          label={t('school.section')}
          hint={school.sections.length === 0 ? t('students.addClassFirst') : undefined}
          options={listOptions(school)}
        />
      )}
    </QueryView>
  );
}
