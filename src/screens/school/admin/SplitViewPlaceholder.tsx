import type { ReactNode } from 'react';
import { SplitView } from '../../../components/layout/SplitView';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { useIsWide } from '../../../hooks/useIsWide';

/** For a list that is cards on a phone, and rows beside a record's details when wide. */
export function SplitViewPlaceholder(): ReactNode {
  return (
    <SplitView
      list={<LoadingPlaceholder shape={useIsWide() ? 'rows' : 'cards'} />}
      detail={<LoadingPlaceholder shape="banner" />}
    />
  );
}
