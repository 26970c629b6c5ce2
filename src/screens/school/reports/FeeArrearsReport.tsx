import { buildPath, SCHOOL_REPORT_PATHS } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportPreview } from './ReportPreview';
import type { ReportProps } from './reportProps';
import { SectionOrAllPicker } from './SectionOrAllPicker';

export function FeeArrearsReport(props: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { organizationId, sectionId } = props;
  return (
    <ReportPreview
      path={buildPath(SCHOOL_REPORT_PATHS.feeArrears, { organizationId })}
      params={{ sectionId: sectionId ?? undefined }}
      emptyMessage={t('reports.empty.noArrears')}
      filters={<SectionOrAllPicker {...props} />}
    />
  );
}
