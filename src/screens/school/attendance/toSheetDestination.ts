import type { RegisterKey } from '@riwaq/core';
import type { Destination } from '../../../navigation/routeTypes';

export function toSheetDestination({
  organizationId,
  sectionId,
  subjectId,
  date,
}: RegisterKey): Destination {
  const params = { organizationId, sectionId, date };
  return { screen: 'AttendanceSheet', params: subjectId ? { ...params, subjectId } : params };
}
