import { getTeachingRights, type TeachingSection } from '@riwaq/core';
import { useSchoolToday } from '../shared/useSchoolToday';
import { useTeachingSchool } from '../shared/useTeachingSchool';

/** The sections in which the user may set assignments. Available offline. */
export function useTaughtSections(organizationId: string): TeachingSection[] {
  const school = useTeachingSchool(organizationId).currentData;
  const today = useSchoolToday(organizationId);
  return (
    school?.sections.filter(section => getTeachingRights(school, section, today).canTeach) ?? []
  );
}
