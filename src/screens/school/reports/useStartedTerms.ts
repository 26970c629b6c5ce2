import type { Term } from '@riwaq/core';
import { useSchoolToday } from '../shared/useSchoolToday';

/** Latest first. A term that has not started has nothing to report. */
export function useStartedTerms(organizationId: string, terms: Term[]): Term[] {
  const today = useSchoolToday(organizationId);
  return terms.filter(term => term.startDate <= today).reverse();
}
