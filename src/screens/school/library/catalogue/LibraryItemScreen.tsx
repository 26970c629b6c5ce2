import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGoBack } from '../../../../navigation/useAppNavigation';
import { LibraryItemDetails } from './LibraryItemDetails';

export function LibraryItemScreen({ route }: RouteScreenProps<'LibraryItem'>): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen isNarrow isScrollable={false} title={t('library.item.title')}>
      <LibraryItemDetails {...route.params} onRemoved={goBack} />
    </Screen>
  );
}
