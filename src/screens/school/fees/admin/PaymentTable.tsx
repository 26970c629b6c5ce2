import { formatReceiptNumber, type FeePayment } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressAction } from '../../../../components/animations/AnimatedPressable';
import { AppText } from '../../../../components/common/AppText';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column } from '../../../../components/layout/Flex';
import { DataTable, type TableColumn } from '../../../../components/lists/DataTable';
import { usePagingProps } from '../../../../components/lists/PagedList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { NoMatchesState } from '../../../../components/states/NoMatchesState';
import { QueryView } from '../../../../components/states/QueryView';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { OrganizationParams } from '../../../../navigation/routeTypes';
import { useListPaymentsInfiniteQuery } from '../../../../services/feesApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { PersonCell } from '../../shared/PersonCell';
import { useSchoolMoney } from '../../shared/useSchoolMoney';
import { PAYMENT_METHOD_ICONS } from '../chargeAppearance';

export function PaymentTable({
  organizationId,
  searchQuery,
}: OrganizationParams & { searchQuery: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRecordDate } = useFormatters();
  const { formatAmount } = useSchoolMoney(organizationId);
  const query = useListPaymentsInfiniteQuery({ organizationId, query: searchQuery });
  const pagingProps = usePagingProps(query);

  function getRowAction({ chargeId }: FeePayment): PressAction {
    return { to: { screen: 'Charge', params: { organizationId, chargeId } } };
  }

  function renderAmount({ amount, reversedOn }: FeePayment): ReactNode {
    return (
      <Column align="flex-end" gap={2}>
        <AppText isNumeric weight="bold" color={reversedOn ? 'secondary' : 'success'}>
          {formatAmount(amount)}
        </AppText>
        {reversedOn !== null && <StatusLabel label={t('fees.reversal.label')} />}
      </Column>
    );
  }

  const columns: TableColumn<FeePayment>[] = [
    {
      title: t('students.student'),
      flex: 2,
      renderCell: payment => <PersonCell name={payment.studentName} />,
    },
    {
      title: t('fees.columns.fee'),
      flex: 1.5,
      isOptional: true,
      renderCell: payment => payment.feeName,
    },
    {
      title: t('fees.payment.date'),
      flex: 1.5,
      renderCell: payment => formatDate(payment.paidOn, 'dayMonthYear'),
    },
    {
      title: t('fees.payment.method'),
      isOptional: true,
      renderCell: payment => t(`fees.methods.${payment.method}`),
    },
    {
      title: t('fees.payment.receipt'),
      renderCell: payment => formatReceiptNumber(payment.receiptNumber),
    },
    { title: t('fees.columns.amount'), isEndAligned: true, renderCell: renderAmount },
  ];

  const emptyState = searchQuery ? (
    <NoMatchesState />
  ) : (
    <EmptyState
      icon="receipt-text-outline"
      title={t('fees.empty.payments.title')}
      message={t('fees.empty.payments.message')}
    />
  );

  return (
    <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
      {() => (
        <DataTable
          {...pagingProps}
          emptyState={emptyState}
          columns={columns}
          getKey={payment => payment.id}
          getRowAction={getRowAction}
          renderPhoneRow={payment => (
            <ListRow
              {...getRowAction(payment)}
              icon={PAYMENT_METHOD_ICONS[payment.method]}
              tone={payment.reversedOn ? 'neutral' : 'success'}
              title={payment.studentName}
              subtitle={joinDetails(
                formatRecordDate(payment.paidOn, 'dayMonthShort'),
                payment.feeName,
                t(`fees.methods.${payment.method}`),
              )}
              trailing={renderAmount(payment)}
            />
          )}
        />
      )}
    </QueryView>
  );
}
