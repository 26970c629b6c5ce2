import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';

export function FindMosquesRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="map-search-outline"
        title={t('prayer.findMosques.title')}
        subtitle={t('prayer.findMosques.message')}
        to={{ screen: 'Mosques' }}
      />
    </RowGroup>
  );
}
