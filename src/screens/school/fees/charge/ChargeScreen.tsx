import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { combineQueries, QueryView } from '../../../../components/states/QueryView';
import { useHasRole } from '../../../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetChargeQuery } from '../../../../services/feesApi';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { useChargeTexts } from '../useChargeTexts';
import { ChargeActions } from './ChargeActions';
import { ChargeDetails } from './ChargeDetails';

export function ChargeScreen({ route }: RouteScreenProps<'Charge'>): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useChargeTexts();
  const { organizationId, chargeId } = route.params;
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  const query = combineQueries(
    useGetChargeQuery({ organizationId, id: chargeId }),
    useGetSchoolQuery(organizationId),
  );
  const [charge, school] = query.currentData ?? [];
  const isPayable = isAdmin && charge !== undefined && charge.balance > 0;

  return (
    <Screen
      title={charge ? getTitle(charge) : t('fees.charge.title')}
      subtitle={charge?.studentName}
      onRefresh={query.refetch}
      footer={
        isPayable && school ? (
          <ChargeActions
            organizationId={organizationId}
            charge={charge}
            currency={school.currency}
          />
        ) : undefined
      }
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder hasBanner wideColumnCount={2} />}>
        {([loadedCharge]) => (
          <ChargeDetails organizationId={organizationId} charge={loadedCharge} isAdmin={isAdmin} />
        )}
      </QueryView>
    </Screen>
  );
}
