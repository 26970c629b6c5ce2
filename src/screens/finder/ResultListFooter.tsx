import type { FinderResult } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Column } from '../../components/layout/Flex';
import { GUTTER } from '../../constants/theme';

export function ResultListFooter({ results }: { results: FinderResult[] }): ReactNode {
  const { t } = useTranslation();
  const hasImportedListing = results.some(result => !result.isClaimed);
  return (
    <Column style={{ paddingHorizontal: GUTTER, paddingTop: 12 }}>
      <RowGroup>
        <ListRow
          icon="map-marker-plus-outline"
          title={t('finder.register.title')}
          subtitle={t('finder.register.message')}
          to={{ screen: 'RegisterOrganization' }}
        />
      </RowGroup>
      {hasImportedListing && (
        <AppText variant="label" weight="medium" color="secondary" align="center">
          {t('finder.attribution')}
        </AppText>
      )}
    </Column>
  );
}
