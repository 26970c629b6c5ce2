import { toLatinDigits } from '@riwaq/core';

/**
 * Reads a number typed with a decimal point or comma. Returns null for blank text, and NaN for
 * anything else, including "1,500", where the comma could separate thousands.
 */
export function parseDecimal(text: string): number | null {
  const trimmedText = toLatinDigits(text.trim());
  if (trimmedText === '') {
    return null;
  }
  return /^[-+]?\d*([.٫]\d*|,\d{0,2})?$/.test(trimmedText)
    ? Number(trimmedText.replace(/[,٫]/, '.'))
    : NaN;
}
