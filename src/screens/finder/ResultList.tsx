import type { FinderResult } from '@riwaq/core';
import type { ReactNode } from 'react';
import { Column, Row } from '../../components/layout/Flex';
import { usePagingProps, type PagedQueryState } from '../../components/lists/PagedList';
import { VirtualList } from '../../components/lists/VirtualList';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { LoadingPlaceholder, PlaceholderBlock } from '../../components/states/LoadingPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import { GUTTER } from '../../constants/theme';
import type { FinderFilterProps } from './finderFilters';
import { NoResultsState } from './NoResultsState';
import { ResultListFooter } from './ResultListFooter';
import { ResultRow } from './ResultRow';

interface ResultListProps extends FinderFilterProps {
  query: PagedQueryState<FinderResult>;
  results: FinderResult[];
  /** Moves to the top of the list. */
  selectedResult: FinderResult | undefined;
  onHoverChange: (organizationId: string | undefined) => void;
}

function ResultsPlaceholder(): ReactNode {
  return (
    <LoadingPlaceholder>
      {[60, 75, 50, 65].map(titleWidth => (
        <Row key={titleWidth} gap={12} style={{ paddingHorizontal: GUTTER }}>
          <PlaceholderBlock width={64} height={72} />
          <Column isExpanded gap={8}>
            <PlaceholderBlock width={`${titleWidth}%`} height={14} />
            <PlaceholderBlock width="85%" height={12} />
            <PlaceholderBlock width={112} height={22} />
          </Column>
        </Row>
      ))}
    </LoadingPlaceholder>
  );
}

export function ResultList({
  query,
  results,
  selectedResult,
  onHoverChange,
  ...filterProps
}: ResultListProps): ReactNode {
  const pagingProps = usePagingProps(query);
  const footer = <ResultListFooter results={results} />;

  if (results.length === 0) {
    return (
      <ScrollArea onRefresh={query.refetch}>
        <QueryView isCompact query={query} placeholder={<ResultsPlaceholder />}>
          {() => (
            <>
              <NoResultsState {...filterProps} />
              {footer}
            </>
          )}
        </QueryView>
      </ScrollArea>
    );
  }
  const otherResults = results.filter(result => result !== selectedResult);
  return (
    <VirtualList
      // A new key scrolls back to the top.
      key={JSON.stringify([
        filterProps.filters.sort,
        filterProps.filters.radiusKm,
        selectedResult?.id,
      ])}
      {...pagingProps}
      appearance="plain"
      items={selectedResult ? [selectedResult, ...otherResults] : results}
      getKey={result => result.id}
      renderItem={result => (
        <ResultRow
          result={result}
          isSelected={result === selectedResult}
          onHoverChange={onHoverChange}
        />
      )}
      footer={pagingProps.footer ?? footer}
      emptyState={null}
    />
  );
}
