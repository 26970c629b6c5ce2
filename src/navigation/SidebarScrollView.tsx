import { createContext, useCallback, useRef, type ReactNode, type RefCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayoutSize } from '../hooks/useLayoutSize';

/** The ref for the active link, which scrolls that link into view. */
export const ActiveLinkRefContext = createContext<RefCallback<View> | undefined>(undefined);

export function SidebarScrollView({ children }: { children: ReactNode }): ReactNode {
  const { height, onLayout } = useLayoutSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  const scrollToLink = useCallback(
    (link: View | null) => {
      if (!link || !contentRef.current || height === 0) {
        return;
      }
      link.measureLayout(contentRef.current, (_x, y, _width, linkHeight) => {
        const visibleY = y - scrollOffsetRef.current;
        if (visibleY < 0 || visibleY + linkHeight > height) {
          scrollViewRef.current?.scrollTo({ y: Math.max(0, y - height / 2), animated: false });
        }
      });
    },
    [height],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={onLayout}
      scrollEventThrottle={100}
      onScroll={event => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
    >
      <View ref={contentRef} collapsable={false}>
        <ActiveLinkRefContext value={scrollToLink}>{children}</ActiveLinkRefContext>
      </View>
    </ScrollView>
  );
}
