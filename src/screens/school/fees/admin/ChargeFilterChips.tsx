import { CHARGE_STATUSES, type ChargeFilter } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../../components/common/FilterChip';
import { HorizontalScroll } from '../../../../components/layout/HorizontalScroll';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { toNamedOptions } from '../../shared/schoolOptions';

export interface ChargeFilterProps {
  organizationId: string;
  filter: ChargeFilter;
}

/** Keeps each filter in the route's parameters. */
export function ChargeFilterChips({ organizationId, filter }: ChargeFilterProps): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const classes = useGetSchoolQuery(organizationId).currentData?.classes ?? [];
  return (
    <HorizontalScroll>
      <FilterChip
        label={t('fees.anyStatus')}
        options={[
          { value: null, label: t('fees.anyStatus') },
          ...CHARGE_STATUSES.map(value => ({ value, label: t(`fees.statuses.${value}`) })),
        ]}
        value={filter.status ?? null}
        onChange={status => setParams({ status: status ?? undefined })}
      />
      <FilterChip
        label={t('fees.allClasses')}
        options={[{ value: null, label: t('fees.allClasses') }, ...toNamedOptions(classes)]}
        value={filter.classId ?? null}
        onChange={classId => setParams({ classId: classId ?? undefined })}
      />
    </HorizontalScroll>
  );
}
