import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { SyncBanner } from '../states/SyncBanner';
import { Column } from './Flex';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollArea } from './ScrollArea';
import { useGutterStyle } from './useGutterStyle';

export interface ScreenProps
  extends ScreenHeaderProps, Pick<ScreenFrameProps, 'footer' | 'isNarrow'> {
  /** Filters or tabs that stay below the header while the content scrolls. */
  toolbar?: ReactNode;
  /** False when the content scrolls by itself: a VirtualList, PagedList or SplitView. */
  isScrollable?: boolean;
  /** See ScrollArea. */
  isFocusable?: boolean;
  onRefresh?: () => unknown;
  children: ReactNode;
}

export function Screen({
  footer,
  toolbar,
  isScrollable = true,
  isNarrow = false,
  isFocusable,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const gutterStyle = useGutterStyle(isNarrow);

  return (
    <ScreenFrame title={headerProps.title} footer={footer} isNarrow={isNarrow}>
      <Column
        style={[
          gutterStyle,
          { paddingTop: insets.top + (isWide ? 24 : 12), paddingBottom: isWide ? 16 : 12 },
        ]}
      >
        <ScreenHeader {...headerProps} />
        <SyncBanner />
        {toolbar}
      </Column>
      {isScrollable ? (
        <ScrollArea isFocusable={isFocusable} onRefresh={onRefresh} contentStyle={gutterStyle}>
          {children}
        </ScrollArea>
      ) : (
        <Column isExpanded style={gutterStyle}>
          {children}
        </Column>
      )}
    </ScreenFrame>
  );
}
