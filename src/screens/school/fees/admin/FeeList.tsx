import type { Fee, FeeFrequency } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Row } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { ScrollArea } from '../../../../components/layout/ScrollArea';
import { Section } from '../../../../components/layout/Section';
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

export function FeeList({ organizationId }: OrganizationParams): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useSchoolMoney(organizationId);
  const query = combineQueries(useGetFeesQuery(organizationId), useGetSchoolQuery(organizationId));
  const [editedFee, setEditedFee] = useState<Fee | null>(null);

  function renderFee(fee: Fee): ReactNode {
    return (
      <ListRow
        key={fee.id}
        icon={FREQUENCY_ICONS[fee.frequency]}
        tone={fee.stoppedOn ? 'neutral' : 'primary'}
        title={fee.name}
        subtitle={joinDetails(
          t(`fees.frequencies.${fee.frequency}`),
          t('fees.fee.dueOnDay', { day: fee.dueDay }),
        )}
        trailing={
          <Row gap={4}>
            {fee.stoppedOn !== null && <StatusLabel label={t('fees.stop.label')} />}
            <AppText isNumeric variant="heading">
              {formatAmount(fee.amount)}
            </AppText>
            <Icon name="chevron-right" color="secondary" />
          </Row>
        }
        onPress={() => setEditedFee(fee)}
      />
    );
  }

  function renderClasses(fees: Fee[]): ReactNode {
    const classNamesById = new Map(fees.map(fee => [fee.classId, fee.className]));
    return (
      <Grid wideColumnCount={2}>
        {[...classNamesById].map(([classId, className]) => (
          <Section key={classId} title={className}>
            <RowGroup>{fees.filter(fee => fee.classId === classId).map(renderFee)}</RowGroup>
          </Section>
        ))}
      </Grid>
    );
  }

  return (
    <QueryView query={query}>
      {([fees, { currency }]) => (
        <ScrollArea onRefresh={query.refetch}>
          {fees.length > 0 ? renderClasses(fees) : <NoFeesState organizationId={organizationId} />}
          {editedFee && (
            <FeeSheet
              organizationId={organizationId}
              fee={editedFee}
              currency={currency}
              onClose={() => setEditedFee(null)}
            />
          )}
        </ScrollArea>
      )}
    </QueryView>
  );
}
