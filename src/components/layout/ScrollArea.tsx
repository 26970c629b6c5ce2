import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  RefreshControl,
  type RefreshControlProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { InputScrollView } from './InputScrollView';

/** The padding that keeps the end of scrolling content clear of the home indicator. */
export const ScrollEndPaddingContext = createContext(24);

/** Receives the vertical offset of the screen's ScrollArea. */
export const ScrollListenerContext = createContext<((offset: number) => void) | undefined>(
  undefined,
);

export function useRefreshControl(
  onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setIsRefreshing(false);
  }

  if (!onRefresh || Platform.OS === 'web') {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

interface ScrollAreaProps {
  /** For content without controls: a keyboard can scroll only what it can focus. */
  isFocusable?: boolean;
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScrollArea({
  isFocusable = false,
  onRefresh,
  contentStyle,
  children,
}: ScrollAreaProps): ReactNode {
  const paddingBottom = useContext(ScrollEndPaddingContext);
  return (
    <InputScrollView
      tabIndex={isFocusable ? 0 : undefined}
      onOffsetChange={useContext(ScrollListenerContext)}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[{ flexGrow: 1, gap: 12, paddingBottom }, contentStyle]}
    >
      {children}
    </InputScrollView>
  );
}
