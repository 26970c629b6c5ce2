import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { KEYBOARD_DISMISS_MODE } from '../layout/InputScrollView';
import { ScrollArea, ScrollEndPaddingContext, useRefreshControl } from '../layout/ScrollArea';

/** An item counts as visible when it is wholly in view or covers this much of the viewport. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10 };
/** FlashList's default on a phone. Its default in a browser mounts twice as many hidden rows. */
const DRAW_DISTANCE = 250;

export interface VirtualListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so keep an item's state outside the row component. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** `rows` draws one card with dividers, `cards` spaces items apart, `plain` adds nothing. */
  appearance?: 'rows' | 'cards' | 'plain';
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactNode;
  /** For rows without controls: a keyboard can scroll only what it can focus. */
  isFocusable?: boolean;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  /** The item that is at the top when the list mounts. */
  initialIndex?: number;
  onFirstVisibleItemChange?: (item: Item) => void;
}

/** Mounts only the rows near the viewport. Never put it inside a scroll view. */
export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  appearance = 'rows',
  header,
  footer,
  emptyState,
  isFocusable = false,
  onRefresh,
  onEndReached,
  initialIndex,
  onFirstVisibleItemChange,
}: VirtualListProps<Item>): ReactNode {
  const styles = useStyles(createStyles);
  const paddingBottom = useContext(ScrollEndPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  const isRowGroup = appearance === 'rows';

  // initialScrollIndex is off by however much it misestimates the items just above.
  function correctInitialOffset(): void {
    if (initialIndex !== undefined) {
      listRef.current?.scrollToIndex({ index: initialIndex, animated: false });
    }
  }

  function reportFirstVisibleItem({ viewableItems }: { viewableItems: { item: Item }[] }): void {
    if (viewableItems[0]) {
      onFirstVisibleItemChange?.(viewableItems[0].item);
    }
  }

  if (items.length === 0) {
    return (
      <ScrollArea onRefresh={onRefresh}>
        {header}
        {emptyState}
      </ScrollArea>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      tabIndex={isFocusable ? 0 : undefined}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles[appearance],
            isRowGroup && index === 0 && styles.firstRow,
            isRowGroup && index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.cards}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      initialScrollIndex={initialIndex}
      onLoad={correctInitialOffset}
      // Scrolling back from initialIndex would jump each time an item is first measured.
      maintainVisibleContentPosition={{ disabled: initialIndex === undefined }}
      drawDistance={DRAW_DISTANCE}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={onFirstVisibleItemChange && reportFirstVisibleItem}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    plain: {},
    cards: { paddingBottom: 12 },
    rows: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopStartRadius: RADII.card,
      borderTopEndRadius: RADII.card,
    },
    lastRow: { borderBottomStartRadius: RADII.card, borderBottomEndRadius: RADII.card },
  });
}
