import type { SchoolStructure, Term } from '@riwaq/core';
import type { QueryState } from '../../../components/states/QueryView';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import { useSchoolToday } from '../shared/useSchoolToday';

/** The school, and its term with `termId` or else the current one. Between terms, that is the next one. */
export function useScheduleTerm(
  organizationId: string,
  termId: string | undefined,
): { query: QueryState<SchoolStructure>; term: Term | undefined } {
  const today = useSchoolToday(organizationId);
  const query = useGetSchoolQuery(organizationId);
  const terms = query.currentData?.terms ?? [];
  const defaultTerm = terms.find(({ endDate }) => endDate >= today) ?? terms.at(-1);
  return { query, term: terms.find(({ id }) => id === termId) ?? defaultTerm };
}
