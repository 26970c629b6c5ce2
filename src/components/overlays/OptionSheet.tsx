import { matchesSearchQuery } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option, OptionValue } from '../../types/option';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SearchField } from '../common/SearchField';
import { VirtualList } from '../lists/VirtualList';
import { EmptyState } from '../states/EmptyState';
import { NoMatchesState } from '../states/NoMatchesState';
import { Sheet } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 13;

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => unknown;
  onClose: () => void;
  footer?: ReactNode;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function renderOption(option: Option<Value>): ReactNode {
    const selectOption = (): unknown => {
      sheetProps.onClose();
      return onSelect(option.value);
    };
    return (
      <ListRow
        key={String(option.value)}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        selection={{ role: 'radio', isChecked: option.value === value }}
        onPress={selectOption}
      />
    );
  }

  if (options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    const matchingOptions = options.filter(({ label, description = '' }) =>
      matchesSearchQuery(`${label} ${description}`, query),
    );
    return (
      <Sheet {...sheetProps} isScrollable={false}>
        <SearchField value={query} onChange={setQuery} placeholder={t('common.search')} />
        <VirtualList
          items={matchingOptions}
          getKey={option => String(option.value)}
          renderItem={renderOption}
          emptyState={<NoMatchesState />}
        />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps}>
      {options.length > 0 ? (
        <RowGroup>{options.map(renderOption)}</RowGroup>
      ) : (
        <EmptyState
          isCompact
          icon="format-list-bulleted"
          title={t('common.noOptions.title')}
          message={t('common.noOptions.message')}
        />
      )}
    </Sheet>
  );
}
