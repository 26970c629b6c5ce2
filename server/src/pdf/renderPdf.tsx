// Importing @react-pdf/renderer is slow, so a route loads its document module with `await import`.
import { Document, Font, renderToBuffer } from '@react-pdf/renderer';
import type { Language } from '@riwaq/core';
import type { ReactNode } from 'react';
import { PdfLanguageContext } from './pdfLanguage';

// The default callback applies English hyphenation to every word, names included.
Font.registerHyphenationCallback(word => [word]);

interface PdfMetadata {
  title: string;
  language: Language;
}

/** Renders `pages` in the direction of `language`. */
export function renderPdf({ title, language }: PdfMetadata, pages: ReactNode): Promise<Buffer> {
  return renderToBuffer(
    <Document title={title} language={language} creator="Riwaq" producer="Riwaq">
      <PdfLanguageContext value={language}>{pages}</PdfLanguageContext>
    </Document>,
  );
}
