import { Page, View } from '@react-pdf/renderer';
import type { ReactNode } from 'react';
import { A4_SIZE, PDF_MARGIN } from './pdfLayout';

/** An A4 page whose content never continues on a second one. */
export function PdfSinglePage({ children }: { children: ReactNode }): ReactNode {
  return (
    <Page size="A4" wrap={false}>
      <View style={{ height: A4_SIZE.height, padding: PDF_MARGIN, gap: 10 }}>{children}</View>
    </Page>
  );
}
