import { Page, Text, View } from '@react-pdf/renderer';
import { FIXED_COLORS, LIGHT_PALETTE } from '@riwaq/core';
import type { ReactNode } from 'react';
import { PdfBrand } from './PdfBrand';
import { PDF_CONTENT_WIDTH, PDF_MARGIN } from './pdfLayout';
import { PdfRow } from './PdfRow';
import { PdfSkyHeader } from './PdfSkyHeader';
import { PdfText } from './PdfText';

interface PdfPageProps {
  organizationName: string;
  title: string;
  subtitle: string;
  children: ReactNode;
}

const FOOTER_HEIGHT = 24;

function PageFooter({ organizationName }: Pick<PdfPageProps, 'organizationName'>): ReactNode {
  return (
    <PdfRow
      isRepeated
      style={{
        position: 'absolute',
        left: PDF_MARGIN,
        bottom: PDF_MARGIN - 6,
        width: PDF_CONTENT_WIDTH,
        gap: 12,
      }}
    >
      <PdfBrand />
      <View style={{ flex: 1 }}>
        <PdfText size={8} color={LIGHT_PALETTE.secondary} maxLines={1}>
          {organizationName}
        </PdfText>
      </View>
      <Text
        style={{
          width: 32,
          fontFamily: 'Figtree',
          fontSize: 8,
          textAlign: 'center',
          color: LIGHT_PALETTE.secondary,
        }}
        render={({ subPageNumber, subPageTotalPages }) => `${subPageNumber} / ${subPageTotalPages}`}
      />
    </PdfRow>
  );
}

/** A branded A4 page. Content that overflows continues on further pages, each with the footer. */
export function PdfPage({ organizationName, title, subtitle, children }: PdfPageProps): ReactNode {
  return (
    <Page
      size="A4"
      // The default engine lays out all remaining content again for each page, in quadratic time.
      experimentalPagination
      style={{ padding: PDF_MARGIN, paddingBottom: PDF_MARGIN + FOOTER_HEIGHT, gap: 14 }}
    >
      {/* A repeated element starts on the page that it first falls on, so it comes first. */}
      <PageFooter organizationName={organizationName} />
      <PdfSkyHeader height={104} skylineScale={0.68}>
        <PdfText size={11} isBold color={FIXED_COLORS.gold} maxLines={1}>
          {organizationName}
        </PdfText>
        <PdfText size={20} isBold color={FIXED_COLORS.onSky} maxLines={1}>
          {title}
        </PdfText>
        <PdfText color={FIXED_COLORS.onSky} maxLines={1}>
          {subtitle}
        </PdfText>
      </PdfSkyHeader>
      {children}
    </Page>
  );
}
