import { buildPath, SCHOOL_REPORT_PATHS } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ReportPreview } from './ReportPreview';
import type { ReportProps } from './reportProps';
import { SectionOrAllPicker } from './SectionOrAllPicker';

export function FeeArrearsReport(props: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { navigateTo } = useAppNavigation();
  const { organizationId, sectionId } = props;
  return (
    <ReportPreview
      path={buildPath(SCHOOL_REPORT_PATHS.feeArrears, { organizationId })}
      params={{ sectionId: sectionId ?? undefined }}
      emptyMessage={t('reports.empty.noArrears')}
      onStudentPress={({ id: studentId }) =>
        navigateTo({ screen: 'Student', params: { organizationId, studentId, tab: 'fees' } })
      }
      filters={<SectionOrAllPicker {...props} />}
    />
  );
}
