import type { ReactNode } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { Column, Row } from './Flex';

export const LIST_PANE_WIDTH = 420;

interface SplitViewProps {
  list: ReactNode;
  /** Shown only when wide. On a phone, a row navigates to the detail's own route instead. */
  detail: ReactNode;
}

/** For a Screen with `isScrollable={false}`: each side scrolls by itself. */
export function SplitView({ list, detail }: SplitViewProps): ReactNode {
  const isWide = useIsWide();
  return (
    <Row isExpanded align="stretch" gap={24}>
      <Column isExpanded style={isWide && { maxWidth: LIST_PANE_WIDTH }}>
        {list}
      </Column>
      {isWide && <Column isExpanded>{detail}</Column>}
    </Row>
  );
}
