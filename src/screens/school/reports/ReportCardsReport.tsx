import { buildPath, formatTermName, SCHOOL_REPORT_PATHS, type RosterStudent } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../hooks/useLanguage';
import { useSnackbar } from '../../../hooks/useOverlays';
import { useSharing } from '../../../hooks/useSharing';
import { NoSectionsState } from '../shared/NoSectionsState';
import { SectionPicker, TermPicker } from '../shared/SchoolPickers';
import { EmptyReport } from './EmptyReport';
import { ReportPreview } from './ReportPreview';
import type { ReportProps } from './reportProps';
import { useStartedTerms } from './useStartedTerms';

export function ReportCardsReport({
  organizationId,
  school,
  sections,
  sectionId,
  onSectionChange,
}: ReportProps): ReactNode {
  const { t } = useTranslation();
  const { exportFile } = useSharing();
  const language = useLanguage();
  const showSnackbar = useSnackbar();
  const terms = useStartedTerms(organizationId, school.terms);
  const [termId, setTermId] = useState<string>();
  const ownSections = sections.filter(({ rights }) => rights.canTakeDailyAttendance);
  const section = ownSections.find(({ id }) => id === sectionId) ?? ownSections[0];
  const term = terms.find(({ id }) => id === termId) ?? terms[0];
  const path = buildPath(SCHOOL_REPORT_PATHS.reportCards, { organizationId });

  if (sections.length === 0) {
    return (
      <NoSectionsState
        organizationId={organizationId}
        teacherMessage={t('reports.empty.noSections')}
      />
    );
  }
  if (!section) {
    return <EmptyReport message={t('reports.empty.notClassTeacher')} />;
  }
  if (!term) {
    return <EmptyReport message={t('reports.empty.noTerms')} />;
  }

  const params = { sectionId: section.id, termId: term.id };
  const exportStudentCard = ({ id: studentId, name }: RosterStudent): Promise<void> => {
    // A row, unlike a button, shows no progress of its own.
    showSnackbar({ message: t('reports.card.preparing', { name }) });
    return exportFile({
      path,
      params: { ...params, studentId, language, format: 'pdf' },
      name: t('reports.card.fileName', { name, termName: formatTermName(term) }),
      format: 'pdf',
    });
  };

  return (
    <ReportPreview
      path={path}
      params={params}
      hint={t('reports.card.sectionHint')}
      emptyMessage={t('reports.empty.noStudents')}
      onStudentPress={exportStudentCard}
      filters={
        <>
          <SectionPicker sections={ownSections} value={section.id} onChange={onSectionChange} />
          <TermPicker terms={terms} value={term.id} onChange={setTermId} />
        </>
      }
    />
  );
}
