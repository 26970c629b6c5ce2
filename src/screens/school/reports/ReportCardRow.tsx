import {
  buildPath,
  formatTermName,
  isEnrolledDuring,
  SCHOOL_REPORT_PATHS,
  type StudentProfile,
  type Term,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { RowGroup } from '../../../components/common/RowGroup';
import { Sheet } from '../../../components/overlays/Sheet';
import { QueryView } from '../../../components/states/QueryView';
import { useLanguage } from '../../../hooks/useLanguage';
import { useSharing } from '../../../hooks/useSharing';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import { useDateRangeFormatter } from '../shared/useDateRangeFormatter';
import { useStartedTerms } from './useStartedTerms';

interface ReportCardRowProps {
  organizationId: string;
  student: Pick<StudentProfile, 'id' | 'name' | 'enrolments'>;
}

function TermRows({
  organizationId,
  student,
  terms,
  onClose,
}: ReportCardRowProps & { terms: Term[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { exportFile } = useSharing();
  const language = useLanguage();
  const formatDateRange = useDateRangeFormatter();
  const attendedTerms = useStartedTerms(organizationId, terms).filter(term =>
    isEnrolledDuring(student.enrolments, term),
  );

  async function exportReportCard(term: Term): Promise<void> {
    await exportFile({
      path: buildPath(SCHOOL_REPORT_PATHS.studentReportCard, {
        organizationId,
        studentId: student.id,
      }),
      params: { termId: term.id, language },
      name: t('reports.card.fileName', { name: student.name, termName: formatTermName(term) }),
      format: 'pdf',
    });
    onClose();
  }

  if (attendedTerms.length === 0) {
    return <Notice tone="neutral" message={t('reports.card.noTerms')} />;
  }
  return (
    <RowGroup>
      {attendedTerms.map(term => (
        <ListRow
          key={term.id}
          title={term.name}
          subtitle={formatDateRange(term)}
          actions={
            <Button
              isCompact
              variant="tinted"
              icon="export-variant"
              label={t('reports.pdf')}
              accessibilityLabel={t('reports.card.exportTerm', { termName: formatTermName(term) })}
              onPress={() => exportReportCard(term)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

/** For the admin, the class teacher and the parents of `student`. */
export function ReportCardRow({ organizationId, student }: ReportCardRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const schoolQuery = useGetSchoolQuery(organizationId, { skip: !isOpen });
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="certificate-outline"
        title={t('reports.card.title')}
        subtitle={t('reports.card.description')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('reports.card.title')} subtitle={student.name} onClose={closeSheet}>
          <QueryView isCompact query={schoolQuery}>
            {({ terms }) => (
              <TermRows
                organizationId={organizationId}
                student={student}
                terms={terms}
                onClose={closeSheet}
              />
            )}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}
