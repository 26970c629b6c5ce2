import type { ReactNode } from 'react';
import { Column, Row } from '../../../components/layout/Flex';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../components/states/LoadingPlaceholder';
import { useIsWide } from '../../../hooks/useIsWide';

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
