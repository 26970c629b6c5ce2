import { Text } from '@react-pdf/renderer';
import { LIGHT_PALETTE } from '@riwaq/core';
import type { ReactNode } from 'react';
import { listFontFamilies, toPrintableText } from './pdfFonts';
import { useIsRightToLeft } from './pdfLanguage';

/** `right` is for a column of figures, whose units line up on the right in either direction. */
export type PdfAlignment = 'start' | 'center' | 'end' | 'right';

interface PdfTextProps {
  /** One string, because the renderer orders bidirectional text within a single run only. */
  children: string;
  size?: number;
  isBold?: boolean;
  color?: string;
  align?: PdfAlignment;
  maxLines?: number;
  /** Its share of a row's width. */
  flex?: number;
}

const STARTS_WITH_ARABIC_LETTER = /^\P{Letter}*\p{Script=Arabic}/u;
const LEFT_TO_RIGHT_ALIGNMENTS = {
  start: 'left',
  center: 'center',
  end: 'right',
  right: 'right',
} as const;
const RIGHT_TO_LEFT_ALIGNMENTS = {
  ...LEFT_TO_RIGHT_ALIGNMENTS,
  start: 'right',
  end: 'left',
} as const;

/** Aligned by the page's direction, and ordered by the direction of its own first letter. */
export function PdfText({
  children,
  size = 10,
  isBold = false,
  color = LIGHT_PALETTE.text,
  align = 'start',
  maxLines,
  flex,
}: PdfTextProps): ReactNode {
  const alignments = useIsRightToLeft() ? RIGHT_TO_LEFT_ALIGNMENTS : LEFT_TO_RIGHT_ALIGNMENTS;
  const text = toPrintableText(children);
  const isArabic = STARTS_WITH_ARABIC_LETTER.test(text);
  return (
    <Text
      style={{
        fontFamily: listFontFamilies(text, isArabic),
        fontSize: size,
        fontWeight: isBold ? 'bold' : 'normal',
        color,
        // The renderer misplaces kerned Arabic glyphs, which breaks the joins between letters.
        fontFeatureSettings: { kern: !isArabic, tnum: true },
        direction: isArabic ? 'rtl' : 'ltr',
        textAlign: alignments[align],
        ...(maxLines && { maxLines, textOverflow: 'ellipsis' }),
        ...(flex && { flex }),
      }}
    >
      {text}
    </Text>
  );
}
