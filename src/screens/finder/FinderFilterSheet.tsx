import { FACILITY_KINDS, ORGANIZATION_TYPES } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { ChipGroup } from '../../components/common/ChipGroup';
import { FieldLayout } from '../../components/forms/FieldLayout';
import { Row } from '../../components/layout/Flex';
import { Sheet } from '../../components/overlays/Sheet';
import { FACILITY_ICONS, ORGANIZATION_ICONS } from '../../constants/icons';
import { toggleItem } from '../../utils/toggleItem';
import { countSheetFilters, NO_SHEET_FILTERS, type FinderFilterProps } from './finderFilters';

export function FinderFilterSheet({
  filters,
  onChange,
  onClose,
}: FinderFilterProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const typeOptions = [
    { value: null, label: t('common.all') },
    ...ORGANIZATION_TYPES.map(type => ({
      value: type,
      label: t(`finder.filters.types.${type}`),
      icon: ORGANIZATION_ICONS[type],
    })),
  ];
  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('finder.filters.clear')}
        isDisabled={countSheetFilters(filters) === 0}
        onPress={() => onChange(NO_SHEET_FILTERS)}
      />
      <Button isExpanded label={t('finder.filters.showResults')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('finder.filters.title')} onClose={onClose} footer={footer}>
      <FieldLayout label={t('finder.filters.type')}>
        <ChipGroup
          accessibilityLabel={t('finder.filters.type')}
          options={typeOptions}
          value={filters.type ?? null}
          onChange={type => onChange({ type: type ?? undefined })}
        />
      </FieldLayout>
      <FieldLayout label={t('finder.filters.facilities')}>
        <Row isWrapping style={{ rowGap: 0 }}>
          {FACILITY_KINDS.filter(kind => kind !== 'other').map(kind => (
            <Chip
              key={kind}
              icon={FACILITY_ICONS[kind]}
              label={t(`common.facilities.${kind}`)}
              isSelected={filters.facilities.includes(kind)}
              onPress={() => onChange({ facilities: toggleItem(filters.facilities, kind) })}
            />
          ))}
        </Row>
      </FieldLayout>
    </Sheet>
  );
}
