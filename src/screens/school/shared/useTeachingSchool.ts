import type { TeachingSchool } from '@riwaq/core';
import type { QueryState } from '../../../components/states/QueryView';
import { useListTeachingSchoolsQuery } from '../../../services/attendanceApi';

/** The school's stored rosters and timetable, which are available offline. */
export function useTeachingSchool(organizationId: string): QueryState<TeachingSchool> {
  const query = useListTeachingSchoolsQuery();
  return {
    ...query,
    currentData: query.currentData?.find(school => school.organizationId === organizationId),
  };
}
