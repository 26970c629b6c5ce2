import type { ReactNode } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { Column, Row } from '../layout/Flex';
import { LoadingPlaceholder, PlaceholderBlock } from './LoadingPlaceholder';

interface BlocksPlaceholderProps {
  heights: number[];
  /** The heights in each column when wide. Defaults to one column of `heights`. */
  wideColumns?: number[][];
}

/** Stands for a stack of cards with these heights. */
export function BlocksPlaceholder({
  heights,
  wideColumns = [heights],
}: BlocksPlaceholderProps): ReactNode {
  const columns = useIsWide() ? wideColumns : [heights];
  return (
    <LoadingPlaceholder>
      <Row align="flex-start" gap={16}>
        {columns.map((columnHeights, columnIndex) => (
          <Column key={columnIndex} isExpanded>
            {columnHeights.map((height, index) => (
              <PlaceholderBlock key={index} height={height} />
            ))}
          </Column>
        ))}
      </Row>
    </LoadingPlaceholder>
  );
}
