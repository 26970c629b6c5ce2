import type { Page } from '@riwaq/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Row } from '../layout/Flex';
import { QueryView, type QueryState } from '../states/QueryView';
import { VirtualList, type VirtualListProps } from './VirtualList';

/** The result of an RTK Query infinite query hook with CURSOR_PAGINATION. */
export interface PagedQueryState<Item> extends QueryState<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

type PagingProps<Item> = Pick<
  VirtualListProps<Item>,
  'items' | 'footer' | 'onRefresh' | 'onEndReached'
>;

/** Spread the result onto a VirtualList or a DataTable inside a QueryView. */
export function usePagingProps<Item>(query: PagedQueryState<Item>): PagingProps<Item> {
  const { t } = useTranslation();
  const { currentData, hasNextPage, isFetching, fetchNextPage } = query;
  const items = useMemo(() => currentData?.pages.flatMap(page => page.items) ?? [], [currentData]);

  return {
    items,
    onRefresh: query.refetch,
    onEndReached: () => hasNextPage && !isFetching && fetchNextPage(),
    footer: hasNextPage ? (
      <Row justify="center" style={{ paddingTop: 12 }}>
        <Button
          variant="secondary"
          label={t('common.loadMore')}
          isLoading={isFetching}
          onPress={fetchNextPage}
        />
      </Row>
    ) : undefined,
  };
}

interface PagedListProps<Item> extends Omit<VirtualListProps<Item>, keyof PagingProps<Item>> {
  query: PagedQueryState<Item>;
  placeholder?: ReactNode;
}

export function PagedList<Item>({
  query,
  placeholder,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const pagingProps = usePagingProps(query);
  return (
    <QueryView query={query} placeholder={placeholder}>
      {() => <VirtualList {...listProps} {...pagingProps} />}
    </QueryView>
  );
}
