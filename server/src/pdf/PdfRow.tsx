import { View, type Styles } from '@react-pdf/renderer';
import type { ReactNode } from 'react';
import { useIsRightToLeft } from './pdfLanguage';

interface PdfRowProps {
  style?: Styles[string];
  /** Repeats the row on every page that its parent reaches. */
  isRepeated?: boolean;
  children: ReactNode;
}

/** Lays its children out in reading order. A page break never splits it. */
export function PdfRow({ style, isRepeated = false, children }: PdfRowProps): ReactNode {
  const flexDirection = useIsRightToLeft() ? 'row-reverse' : 'row';
  return (
    <View wrap={false} fixed={isRepeated} style={{ flexDirection, alignItems: 'center', ...style }}>
      {children}
    </View>
  );
}
