import { getTextDirection, type Language } from '@riwaq/core';
import { createContext, useContext } from 'react';

export const PdfLanguageContext = createContext<Language>('en');

export function useIsRightToLeft(): boolean {
  return getTextDirection(useContext(PdfLanguageContext)) === 'rtl';
}
