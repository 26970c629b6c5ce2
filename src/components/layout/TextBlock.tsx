import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { Column, Row } from './Flex';

/** Fits a long name at the default text size. */
const MIN_TEXT_WIDTH = 116;

interface TextBlockProps {
  /** A label or a value. It moves below the text when it would leave the text too narrow. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** The lines of text that take the free width of a Row. */
export function TextBlock({ trailing, children }: TextBlockProps): ReactNode {
  if (!trailing) {
    return (
      <Column isExpanded gap={2}>
        {children}
      </Column>
    );
  }
  const flexBasis = MIN_TEXT_WIDTH * PixelRatio.getFontScale();
  return (
    <Row isExpanded isWrapping gap={12} style={{ rowGap: 4 }}>
      <Column gap={2} style={{ flexBasis, flexGrow: 1, flexShrink: 1 }}>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
