import type { CatalogueFilter, LibraryItem } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressAction } from '../../../../components/animations/AnimatedPressable';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column } from '../../../../components/layout/Flex';
import { SplitView } from '../../../../components/layout/SplitView';
import { PagedList } from '../../../../components/lists/PagedList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { useIsWide } from '../../../../hooks/useIsWide';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useListLibraryItemsInfiniteQuery } from '../../../../services/libraryApi';
import { BookCover } from '../BookCover';
import { CatalogueFilterChips } from './CatalogueFilterChips';
import { LibraryItemDetails } from './LibraryItemDetails';

interface CatalogueProps {
  organizationId: string;
  filter: CatalogueFilter;
  selectedItemId: string | undefined;
  onAdd: () => void;
}

function AvailabilityLabel({
  item: { availableCount, copyCount },
}: {
  item: LibraryItem;
}): ReactNode {
  const { t } = useTranslation();
  if (availableCount > 0) {
    return (
      <StatusLabel
        tone="success"
        label={t('library.item.availableShort', { availableCount, copyCount })}
      />
    );
  }
  return (
    <StatusLabel
      tone="warning"
      label={t(copyCount > 0 ? 'library.item.allOut' : 'library.item.noCopies')}
    />
  );
}

export function Catalogue({
  organizationId,
  filter,
  selectedItemId,
  onAdd,
}: CatalogueProps): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const isWide = useIsWide();
  const query = useListLibraryItemsInfiniteQuery({ ...filter, organizationId });
  const firstItems = query.currentData?.pages[0]?.items;
  const displayedItemId = selectedItemId ?? firstItems?.[0]?.id;
  const isFiltered = Object.values(filter).some(Boolean);

  function getRowAction(itemId: string): PressAction {
    return isWide
      ? { onPress: () => setParams({ itemId }) }
      : { to: { screen: 'LibraryItem', params: { organizationId, itemId } } };
  }

  if (firstItems?.length === 0 && !isFiltered) {
    return (
      <EmptyState
        icon="bookshelf"
        title={t('library.empty.catalogue.title')}
        message={t('library.empty.catalogue.message')}
        action={{ label: t('library.empty.catalogue.action'), onPress: onAdd }}
      />
    );
  }

  const list = (
    <Column isExpanded gap={8}>
      <CatalogueFilterChips organizationId={organizationId} filter={filter} />
      <PagedList
        query={query}
        getKey={item => item.id}
        emptyState={
          <EmptyState
            icon="book-search-outline"
            title={t('common.noMatches.title')}
            message={t('library.empty.filteredMessage')}
          />
        }
        renderItem={item => (
          <ListRow
            {...getRowAction(item.id)}
            isHighlighted={isWide && item.id === displayedItemId}
            leading={<BookCover title={item.title} />}
            title={item.title}
            subtitle={item.author}
            trailing={<AvailabilityLabel item={item} />}
          />
        )}
      />
    </Column>
  );
  if (!firstItems && selectedItemId === undefined) {
    return query.isError ? (
      list
    ) : (
      <SplitView list={list} detail={<LoadingPlaceholder shape="cards" count={2} />} />
    );
  }
  return (
    <SplitView
      list={list}
      detail={
        displayedItemId !== undefined && (
          <LibraryItemDetails
            key={displayedItemId}
            organizationId={organizationId}
            itemId={displayedItemId}
            onRemoved={() => setParams({ itemId: undefined })}
          />
        )
      }
    />
  );
}
