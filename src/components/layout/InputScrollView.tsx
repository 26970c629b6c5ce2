import { useRef, type ReactNode, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Leaves room for the label above an input and for the error below it. */
const INPUT_MARGIN = 36;

/** An iPhone's keyboard has no key that closes it. */
export const KEYBOARD_DISMISS_MODE = Platform.OS === 'ios' ? 'on-drag' : 'none';

interface InputScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  onOffsetChange?: (offset: number) => void;
}

/** A ScrollView that keeps its focused input in view when the keyboard opens or an error appears. */
export function InputScrollView({ onOffsetChange, ...props }: InputScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const heightRef = useRef(Infinity);

  function revealFocusedInput(): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) {
      return;
    }
    // The callback runs only for an input inside this view.
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(
        top + height + INPUT_MARGIN - heightRef.current,
        top - INPUT_MARGIN,
      );
      if (offsetRef.current < minOffset) {
        scrollViewRef.current?.scrollTo({ y: minOffset });
      }
    });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    heightRef.current = layout.height;
    revealFocusedInput();
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        offsetRef.current = contentOffset.y;
        onOffsetChange?.(contentOffset.y);
      }}
      // A browser reveals the focused input by itself.
      {...(Platform.OS !== 'web' && {
        innerViewRef: contentRef as RefObject<View>,
        onLayout: handleLayout,
        onContentSizeChange: revealFocusedInput,
      })}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
    />
  );
}
