import type { TeachingSchool } from '@riwaq/core';
import { useEffect } from 'react';
import type { QueryState } from '../../../components/states/QueryView';
import { attendanceApi, useListTeachingSchoolsQuery } from '../../../services/attendanceApi';
import { useAppDispatch } from '../../../store/storeHooks';

/** The school's stored rosters and timetable, which are available offline. */
export function useTeachingSchool(organizationId: string): QueryState<TeachingSchool> {
  const dispatch = useAppDispatch();
  const query = useListTeachingSchoolsQuery();
  const school = query.currentData?.find(item => item.organizationId === organizationId);
  const isMissing = query.currentData !== undefined && school === undefined;

  // The role was granted or removed between fetching the memberships and fetching the schools.
  useEffect(() => {
    if (isMissing) {
      dispatch(attendanceApi.util.invalidateTags(['CurrentUser']));
    }
  }, [dispatch, isMissing]);

  return { ...query, currentData: school };
}
