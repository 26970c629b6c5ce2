import { buildPath, SCHOOL_REPORT_PATHS, type Exam } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../components/common/FilterChip';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useFormatters } from '../../../hooks/useFormatters';
import { useListExamsQuery } from '../../../services/examsApi';
import { SectionPicker } from '../shared/SchoolPickers';
import { useSchoolToday } from '../shared/useSchoolToday';
import { EmptyReport } from './EmptyReport';
import { ReportPreview } from './ReportPreview';
import type { ReportProps } from './reportProps';

export function ExamResultsReport({
  organizationId,
  sections,
  sectionId,
  onSectionChange,
}: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useSchoolToday(organizationId);
  const [examId, setExamId] = useState<string>();
  const section = sections.find(({ id }) => id === sectionId) ?? sections[0];

  function renderReport(exams: Exam[]): ReactNode {
    const exam =
      exams.find(({ id }) => id === examId) ?? exams.find(({ date }) => date <= today) ?? exams[0];
    if (!section || !exam) {
      return (
        <EmptyReport
          message={section ? t('reports.empty.noExams') : t('reports.empty.noSections')}
        />
      );
    }
    return (
      <ReportPreview
        path={buildPath(SCHOOL_REPORT_PATHS.examResults, { organizationId })}
        params={{ sectionId: section.id, examId: exam.id }}
        emptyMessage={t('reports.empty.noStudents')}
        filters={
          <>
            <SectionPicker sections={sections} value={section.id} onChange={onSectionChange} />
            <FilterChip
              label={t('reports.exam')}
              options={exams.map(({ id, name, date }) => ({
                value: id,
                label: name,
                description: formatDate(date, 'dayMonthYear'),
              }))}
              value={exam.id}
              onChange={setExamId}
            />
          </>
        }
      />
    );
  }

  return (
    <QueryView
      query={useListExamsQuery(organizationId)}
      placeholder={<LoadingPlaceholder hasBanner shape="table" />}
    >
      {renderReport}
    </QueryView>
  );
}
