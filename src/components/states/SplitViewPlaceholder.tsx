import type { ReactNode } from 'react';
import { SplitView } from '../layout/SplitView';
import { LoadingPlaceholder, PlaceholderBlock } from './LoadingPlaceholder';

/** For a list of cards that has a detail beside it when wide. */
export function SplitViewPlaceholder(): ReactNode {
  return (
    <SplitView
      list={<LoadingPlaceholder shape="cards" />}
      detail={[200, 48, 240].map(height => (
        <PlaceholderBlock key={height} height={height} />
      ))}
    />
  );
}
