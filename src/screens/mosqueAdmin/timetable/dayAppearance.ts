import type { DayTimeField, EditorDay } from '@riwaq/core';

export const SOURCE_APPEARANCES = {
  entered: { icon: 'check-circle', tone: 'success' },
  calculated: { icon: 'calculator-variant', tone: 'warning' },
} as const;

export const EMPTY_TIME_MARK = '–';

export function findCellTint(
  { problems, changedFields }: Pick<EditorDay, 'problems' | 'changedFields'>,
  field: DayTimeField,
): 'dangerTint' | 'warningTint' | undefined {
  if (problems.some(problem => problem.field === field)) {
    return 'dangerTint';
  }
  return changedFields.includes(field) ? 'warningTint' : undefined;
}
