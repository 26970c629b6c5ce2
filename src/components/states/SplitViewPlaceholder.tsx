import type { ReactNode } from 'react';
import { SplitView } from '../layout/SplitView';
import { LoadingPlaceholder } from './LoadingPlaceholder';

/** For a list that has a detail beside it when wide. */
export function SplitViewPlaceholder({
  listShape = 'cards',
}: {
  listShape?: 'rows' | 'cards';
}): ReactNode {
  return (
    <SplitView
      list={<LoadingPlaceholder shape={listShape} />}
      detail={<LoadingPlaceholder hasBanner />}
    />
  );
}
