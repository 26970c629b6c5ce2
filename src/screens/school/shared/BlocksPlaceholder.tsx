import type { ReactNode } from 'react';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../components/states/LoadingPlaceholder';

/** Stands for a stack of cards with these heights. */
export function BlocksPlaceholder({ heights }: { heights: number[] }): ReactNode {
  return (
    <LoadingPlaceholder>
      {heights.map((height, index) => (
        <PlaceholderBlock key={index} height={height} />
      ))}
    </LoadingPlaceholder>
  );
}
