import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../components/common/FilterChip';
import { toSectionOptions } from '../shared/schoolOptions';
import type { ReportProps } from './reportProps';

export function SectionOrAllPicker({
  sections,
  sectionId,
  onSectionChange,
}: Pick<ReportProps, 'sections' | 'sectionId' | 'onSectionChange'>): ReactNode {
  const { t } = useTranslation();
  const label = t('reports.allSections');
  return (
    <FilterChip
      label={label}
      options={[{ value: null, label }, ...toSectionOptions(sections)]}
      value={sectionId}
      onChange={onSectionChange}
    />
  );
}
