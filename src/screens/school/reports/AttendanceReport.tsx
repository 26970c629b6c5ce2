import {
  buildPath,
  formatTermName,
  getMonthRange,
  SCHOOL_REPORT_PATHS,
  type DateRange,
  type SchoolSection,
  type Subject,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../components/common/FilterChip';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Option } from '../../../types/option';
import { toNamedOptions } from '../shared/schoolOptions';
import { SectionPicker } from '../shared/SchoolPickers';
import { useDateRangeFormatter } from '../shared/useDateRangeFormatter';
import { useSchoolToday } from '../shared/useSchoolToday';
import { EmptyReport } from './EmptyReport';
import { ReportPreview } from './ReportPreview';
import type { ReportProps } from './reportProps';
import { SectionOrAllPicker } from './SectionOrAllPicker';
import { useStartedTerms } from './useStartedTerms';

const MONTH_OPTION_COUNT = 12;

/** The terms that have started and the latest months, each latest first. */
function usePeriodOptions({ organizationId, school }: ReportProps): (Option<string> & DateRange)[] {
  const { formatDate } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const today = useSchoolToday(organizationId);
  const terms = useStartedTerms(organizationId, school.terms);
  const months = Array.from({ length: MONTH_OPTION_COUNT }, (_, index) =>
    getMonthRange(today, -index),
  );
  return [
    ...terms.map(term => ({
      ...term,
      value: term.id,
      label: formatTermName(term),
      description: formatDateRange(term),
    })),
    ...months.map(month => ({
      ...month,
      value: month.startDate,
      label: formatDate(month.startDate, 'monthYear'),
    })),
  ];
}

/** The registers that the user may read in `section`. The daily register has the value null. */
function useRegisterOptions(
  subjects: Subject[],
  section: SchoolSection | undefined,
): Option<string | null>[] {
  const { t } = useTranslation();
  const subjectOptions = toNamedOptions(
    subjects.filter(({ id }) => section?.rights.readableSubjectIds.includes(id)),
  );
  return section && !section.rights.canTakeDailyAttendance
    ? subjectOptions
    : [{ value: null, label: t('reports.dailyRegister') }, ...subjectOptions];
}

export function AttendanceReport(props: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { organizationId, school, sections, sectionId } = props;
  const [periodId, setPeriodId] = useState<string>();
  const [subjectId, setSubjectId] = useState<string | null>(null);
  const hasDailyRegisters = sections.some(({ rights }) => rights.canTakeDailyAttendance);
  const section =
    sections.find(({ id }) => id === sectionId) ?? (hasDailyRegisters ? undefined : sections[0]);
  const periods = usePeriodOptions(props);
  const period = periods.find(({ value }) => value === periodId) ?? periods[0];
  const registers = useRegisterOptions(school.subjects, section);
  const register = registers.find(({ value }) => value === subjectId) ?? registers[0];

  if (sections.length === 0 || !period || !register) {
    return <EmptyReport message={t('reports.empty.noSections')} />;
  }
  return (
    <ReportPreview
      path={buildPath(SCHOOL_REPORT_PATHS.attendance, { organizationId })}
      params={{
        sectionId: section?.id,
        subjectId: register.value ?? undefined,
        startDate: period.startDate,
        endDate: period.endDate,
      }}
      emptyMessage={t('reports.empty.noStudents')}
      filters={
        <>
          {hasDailyRegisters ? (
            <SectionOrAllPicker {...props} />
          ) : (
            <SectionPicker
              sections={sections}
              value={section?.id}
              onChange={props.onSectionChange}
            />
          )}
          <FilterChip
            label={t('reports.period')}
            options={periods}
            value={period.value}
            onChange={setPeriodId}
          />
          {section && (
            <FilterChip
              label={register.value ? t('school.subject') : register.label}
              options={registers}
              value={register.value}
              onChange={setSubjectId}
            />
          )}
        </>
      }
    />
  );
}
