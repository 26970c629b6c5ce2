import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { Row } from './Flex';

/** A row that scrolls to a phone's edges, and wraps when wide, where a mouse cannot swipe. */
export function HorizontalScroll({ children }: { children: ReactNode }): ReactNode {
  if (useIsWide()) {
    return <Row isWrapping>{children}</Row>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { alignItems: 'center', gap: 8, paddingHorizontal: GUTTER },
});
