import type { Fee, FeeFrequency } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Row } from '../../../../components/layout/Flex';
import { DataTable, type TableColumn } from '../../../../components/lists/DataTable';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { combineQueries, QueryView } from '../../../../components/states/QueryView';
import type { IconName } from '../../../../constants/icons';
import type { OrganizationParams } from '../../../../navigation/routeTypes';
import { useGetFeesQuery } from '../../../../services/feesApi';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { useSchoolMoney } from '../../shared/useSchoolMoney';
import { FeeSheet } from './FeeSheet';
import { NoFeesState } from './NoFeesState';

const FREQUENCY_ICONS: Record<FeeFrequency, IconName> = {
  monthly: 'calendar-month-outline',
  termly: 'calendar-range-outline',
  yearly: 'calendar-sync-outline',
  once: 'ticket-outline',
};

export function FeeTable({ organizationId }: OrganizationParams): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useSchoolMoney(organizationId);
  const query = combineQueries(useGetFeesQuery(organizationId), useGetSchoolQuery(organizationId));
  const [editedFee, setEditedFee] = useState<Fee | null>(null);

  function renderAmount({ amount, stoppedOn }: Fee): ReactNode {
    return (
      <Row>
        {stoppedOn !== null && <StatusLabel label={t('fees.stop.label')} />}
        <AppText isNumeric weight="bold" color={stoppedOn ? 'secondary' : 'text'}>
          {formatAmount(amount)}
        </AppText>
        <Icon name="chevron-right" color="secondary" />
      </Row>
    );
  }

  function describeSchedule({ frequency, dueDay }: Fee): string {
    return joinDetails(t(`fees.frequencies.${frequency}`), t('fees.fee.dueOnDay', { day: dueDay }));
  }

  const columns: TableColumn<Fee>[] = [
    { title: t('school.class'), renderCell: fee => fee.className },
    { title: t('fees.columns.fee'), renderCell: fee => fee.name },
    { title: t('fees.fee.frequency'), renderCell: describeSchedule },
    { title: t('fees.columns.amount'), isEndAligned: true, renderCell: renderAmount },
  ];

  return (
    <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
      {([fees, { currency }]) => (
        <>
          <DataTable
            items={fees}
            columns={columns}
            getKey={fee => fee.id}
            getRowAction={fee => ({ onPress: () => setEditedFee(fee) })}
            renderPhoneRow={fee => (
              <ListRow
                icon={FREQUENCY_ICONS[fee.frequency]}
                tone={fee.stoppedOn ? 'neutral' : 'primary'}
                title={joinDetails(fee.className, fee.name)}
                subtitle={describeSchedule(fee)}
                trailing={renderAmount(fee)}
                onPress={() => setEditedFee(fee)}
              />
            )}
            emptyState={<NoFeesState organizationId={organizationId} />}
            onRefresh={query.refetch}
          />
          {editedFee && (
            <FeeSheet
              organizationId={organizationId}
              fee={editedFee}
              currency={currency}
              onClose={() => setEditedFee(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
