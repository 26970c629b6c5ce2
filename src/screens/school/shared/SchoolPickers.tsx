import { formatTermName, type SchoolSection, type Term } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../components/common/FilterChip';
import type { Option } from '../../../types/option';
import { toSectionOptions } from './schoolOptions';
import { useDateRangeFormatter } from './useDateRangeFormatter';

// Chips for a toolbar. In a form, pass the options of schoolOptions.ts to a SelectField.

interface PickerProps {
  value: string | null | undefined;
  onChange: (id: string) => unknown;
}

export function SectionPicker({
  sections,
  value,
  onChange,
}: PickerProps & { sections: readonly SchoolSection[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterChip
      label={t('school.section')}
      options={toSectionOptions(sections)}
      value={value ?? ''}
      onChange={onChange}
    />
  );
}

export function useTermOptions(terms: readonly Term[]): Option<string>[] {
  const formatDateRange = useDateRangeFormatter();
  return terms.map(term => ({
    value: term.id,
    label: formatTermName(term),
    description: formatDateRange(term),
  }));
}

export function TermPicker({
  terms,
  value,
  onChange,
}: PickerProps & { terms: readonly Term[] }): ReactNode {
  const { t } = useTranslation();
  const options = useTermOptions(terms);
  return (
    <FilterChip
      label={t('school.term')}
      options={options}
      value={value ?? ''}
      onChange={onChange}
    />
  );
}
