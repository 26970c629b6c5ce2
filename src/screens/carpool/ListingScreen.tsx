import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { useGoBack } from '../../navigation/useAppNavigation';
import { ListingDetail } from './ListingDetail';

export function ListingScreen({ route }: RouteScreenProps<'CarpoolListing'>): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen isNarrow isScrollable={false} title={t('carpool.listingTitle')}>
      <ListingDetail listingId={route.params.listingId} onRemoved={goBack} />
    </Screen>
  );
}
