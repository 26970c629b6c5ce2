import { LIBRARY_LABEL_KINDS, type CatalogueFilter } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../../components/common/FilterChip';
import { Row } from '../../../../components/layout/Flex';
import type { OrganizationParams } from '../../../../navigation/routeTypes';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useGetLibraryQuery } from '../../../../services/libraryApi';
import { toNamedOptions } from '../../shared/schoolOptions';

const FILTER_NAMES = { categories: 'categoryId', locations: 'locationId' } as const;

/** Keeps each filter in the route's parameters. */
export function CatalogueFilterChips({
  organizationId,
  filter,
}: OrganizationParams & { filter: CatalogueFilter }): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const { currentData: library } = useGetLibraryQuery(organizationId);
  if (library?.itemCount === 0) {
    return null;
  }
  return (
    <Row isWrapping style={{ rowGap: 0 }}>
      {LIBRARY_LABEL_KINDS.map(kind => (
        <FilterChip
          key={kind}
          label={t(`library.labels.${kind}.all`)}
          options={[
            { value: null, label: t(`library.labels.${kind}.all`) },
            ...toNamedOptions(library?.[kind] ?? []),
          ]}
          value={filter[FILTER_NAMES[kind]] ?? null}
          onChange={labelId => setParams({ [FILTER_NAMES[kind]]: labelId ?? undefined })}
        />
      ))}
    </Row>
  );
}
