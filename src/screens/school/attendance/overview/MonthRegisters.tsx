import type { CalendarDate, SchoolStructure } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../../components/common/FilterChip';
import { HorizontalScroll } from '../../../../components/layout/HorizontalScroll';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useCurrentUser } from '../../../../hooks/useCurrentUser';
import type { OrganizationParams } from '../../../../navigation/routeTypes';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { SectionPicker } from '../../shared/SchoolPickers';
import { listRegisterOptions } from '../registerOptions';
import { MonthTable } from './MonthTable';
import { NoSectionsState } from '../../shared/NoSectionsState';

interface MonthRegistersProps extends OrganizationParams {
  date: CalendarDate;
  sectionId: string | undefined;
  subjectId: string | undefined;
}

export function MonthRegisters({
  organizationId,
  date,
  sectionId,
  subjectId,
}: MonthRegistersProps): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const userId = useCurrentUser()?.id;
  const query = useGetSchoolQuery(organizationId);

  function renderMonth(school: SchoolStructure): ReactNode {
    const sections = [...school.sections, ...school.archivedSections].filter(
      ({ rights }) => rights.canReadRoster,
    );
    const section =
      sections.find(({ id }) => id === sectionId) ??
      school.sections.find(({ classTeacherId }) => classTeacherId === userId) ??
      sections[0];
    const options = section ? listRegisterOptions(section.rights, school.subjects) : [];
    const option = options.find(({ value }) => value === subjectId) ?? options[0];

    if (!section || !option) {
      return (
        <NoSectionsState
          organizationId={organizationId}
          teacherMessage={t('attendance.noSectionsForTeacher')}
        />
      );
    }
    return (
      <>
        <HorizontalScroll>
          <SectionPicker
            sections={sections}
            value={section.id}
            onChange={id => setParams({ sectionId: id })}
          />
          <FilterChip
            label={option.value === null ? option.label : t('attendance.register')}
            options={options}
            value={option.value}
            onChange={id => setParams({ subjectId: id ?? undefined })}
          />
        </HorizontalScroll>
        <MonthTable
          registerKey={{ organizationId, sectionId: section.id, subjectId: option.value, date }}
        />
      </>
    );
  }

  return (
    <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
      {renderMonth}
    </QueryView>
  );
}
