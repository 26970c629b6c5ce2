import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../../components/layout/Section';
import { QueryView } from '../../../../components/states/QueryView';
import { useGetStudentLoansQuery } from '../../../../services/libraryApi';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { ManagedLoanGroup } from './ManagedLoanGroup';

/** For an admin only. Renders nothing for a student who has no book out. */
export function StudentLoansSection({ organizationId, student }: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const query = useGetStudentLoansQuery({ organizationId, studentId: student.id });
  const openLoans = query.currentData?.filter(loan => loan.closedOn === null) ?? [];
  if (openLoans.length === 0 && !query.isError) {
    return null;
  }
  return (
    <Section title={t('library.title')}>
      <QueryView isCompact query={query}>
        {() => (
          <ManagedLoanGroup organizationId={organizationId} loans={openLoans} subject="item" />
        )}
      </QueryView>
    </Section>
  );
}
