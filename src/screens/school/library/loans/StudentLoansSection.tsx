import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import { QueryView } from '../../../../components/states/QueryView';
import { useGetStudentLoansQuery } from '../../../../services/libraryApi';
import type { ProfileSectionProps } from '../../shared/profileSectionProps';
import { ManagedLoanGroup } from './ManagedLoanGroup';

/** For an admin only. */
export function StudentLoansSection({ organizationId, student }: ProfileSectionProps): ReactNode {
  const { t } = useTranslation();
  const query = useGetStudentLoansQuery({ organizationId, studentId: student.id });
  return (
    <Section title={t('library.title')}>
      <QueryView isCompact query={query}>
        {loans =>
          loans.length > 0 ? (
            <ManagedLoanGroup organizationId={organizationId} loans={loans} subject="item" />
          ) : (
            <RowGroup>
              <ListRow
                icon="bookshelf"
                tone="neutral"
                title={t('library.empty.open.title')}
                subtitle={t('library.empty.open.message')}
                to={{ screen: 'Library', params: { organizationId } }}
              />
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
