import { formatSectionName, type SchoolStructure } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/common/Notice';
import type { FieldProps } from '../../../../components/forms/fieldProps';
import { SelectField } from '../../../../components/forms/SelectField';
import { QueryView } from '../../../../components/states/QueryView';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import type { Option } from '../../../../types/option';
import { listProgramSections } from '../../shared/listProgramSections';
import { describeFreeSeats } from '../../shared/schoolOptions';
import { ClassSheet } from '../classes/ClassSheet';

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
  const [isAddingClass, setIsAddingClass] = useState(false);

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
        <>
          <SelectField {...fieldProps} label={t('school.section')} options={listOptions(school)} />
          {school.sections.length === 0 && (
            <Notice
              message={t('students.addClassFirst')}
              action={{
                label: t('school.records.class.add'),
                onPress: () => setIsAddingClass(true),
              }}
            />
          )}
          {isAddingClass && (
            <ClassSheet
              organizationId={organizationId}
              programs={school.programs}
              onClose={() => setIsAddingClass(false)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
