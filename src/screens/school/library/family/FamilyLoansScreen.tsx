import type { LibraryLoan } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Column, Row } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { ScrollArea } from '../../../../components/layout/ScrollArea';
import { Section } from '../../../../components/layout/Section';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { OrganizationParams, RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetStudentLoansQuery } from '../../../../services/libraryApi';
import type { StudentKey } from '../../../../services/studentRecordsApi';
import { ChildScreen } from '../../shared/ChildScreen';
import { BookCover } from '../BookCover';
import { LoanStatusLabel, type LoanProps } from '../loans/LoanStatusLabel';

function OpenLoanCard({ organizationId, loan }: LoanProps): ReactNode {
  const { t } = useTranslation();
  const { formatRecordDate } = useFormatters();
  return (
    <Card accessibilityLabel={loan.title} style={{ flexGrow: 1 }}>
      <Row gap={16}>
        <BookCover title={loan.title} width={72} />
        <Column isExpanded gap={2} align="flex-start">
          <AppText variant="heading">{loan.title}</AppText>
          {loan.author !== '' && <AppText color="secondary">{loan.author}</AppText>}
          <AppText variant="caption" color="secondary">
            {t('library.loan.borrowedOn', { date: formatRecordDate(loan.lentOn) })}
          </AppText>
          <LoanStatusLabel organizationId={organizationId} loan={loan} />
        </Column>
      </Row>
    </Card>
  );
}

function LoanSections({
  organizationId,
  loans,
}: OrganizationParams & { loans: LibraryLoan[] }): ReactNode {
  const { t } = useTranslation();
  const openLoans = loans.filter(loan => loan.closedOn === null);
  const closedLoans = loans.filter(loan => loan.closedOn !== null);

  return (
    <>
      {openLoans.length > 0 ? (
        <Grid wideColumnCount={2}>
          {openLoans.map(loan => (
            <OpenLoanCard key={loan.id} organizationId={organizationId} loan={loan} />
          ))}
        </Grid>
      ) : (
        <EmptyState
          isCompact={closedLoans.length > 0}
          icon="bookshelf"
          title={t('library.empty.open.title')}
          message={t('library.family.emptyMessage')}
        />
      )}
      {closedLoans.length > 0 && (
        <Section title={t('library.family.history')}>
          <RowGroup>
            {closedLoans.map(loan => (
              <ListRow
                key={loan.id}
                leading={<BookCover title={loan.title} />}
                title={loan.title}
                subtitle={loan.author}
                trailing={<LoanStatusLabel organizationId={organizationId} loan={loan} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function StudentLoans(studentKey: StudentKey): ReactNode {
  const query = useGetStudentLoansQuery(studentKey);
  return (
    <QueryView
      query={query}
      placeholder={<LoadingPlaceholder shape="cards" count={2} wideColumnCount={2} />}
    >
      {loans => (
        <ScrollArea onRefresh={query.refetch}>
          <LoanSections organizationId={studentKey.organizationId} loans={loans} />
        </ScrollArea>
      )}
    </QueryView>
  );
}

export function FamilyLoansScreen({ route }: RouteScreenProps<'FamilyLoans'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChildScreen organizationId={route.params.organizationId} title={t('library.title')}>
      {studentKey => <StudentLoans {...studentKey} />}
    </ChildScreen>
  );
}
