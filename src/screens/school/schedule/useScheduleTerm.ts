import {
  findUnfinishedTerm,
  type CalendarDate,
  type SchoolStructure,
  type Term,
} from '@riwaq/core';
import type { QueryState } from '../../../components/states/QueryView';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import { useSchoolToday } from '../shared/useSchoolToday';

/** The term with `termId`, or else the current one. Between terms, that is the next one. */
export function findScheduleTerm(
  terms: Term[],
  termId: string | undefined,
  today: CalendarDate,
): Term | undefined {
  return terms.find(({ id }) => id === termId) ?? findUnfinishedTerm(terms, today) ?? terms.at(-1);
}

export function useScheduleTerm(
  organizationId: string,
  termId: string | undefined,
): { query: QueryState<SchoolStructure>; term: Term | undefined } {
  const today = useSchoolToday(organizationId);
  const query = useGetSchoolQuery(organizationId);
  return { query, term: findScheduleTerm(query.currentData?.terms ?? [], termId, today) };
}
