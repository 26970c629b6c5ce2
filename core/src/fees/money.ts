import { INTL_LOCALES, type Language } from '../locale/language';
import { toLatinDigits, toLatinNumerals } from '../locale/toLatinDigits';

/** An integer count of a currency's smallest unit: 3000 is £30, ¥3,000 or 3 Kuwaiti dinars. */
export type MinorUnits = number;

// From ISO 4217, and not from Intl, whose values differ between engines and versions.
const DECIMAL_COUNTS: Record<string, number> = {
  JPY: 0,
  XOF: 0,
  BHD: 3,
  JOD: 3,
  KWD: 3,
  OMR: 3,
  TND: 3,
};
const DEFAULT_DECIMAL_COUNT = 2;
const AMOUNT_PATTERN = /^(?=.*\d)(\d*)(?:[.,٫](\d*))?$/;

export function getCurrencyDecimalCount(currency: string): number {
  return DECIMAL_COUNTS[currency] ?? DEFAULT_DECIMAL_COUNT;
}

function toMajorUnits(amount: MinorUnits, currency: string): number {
  return amount / 10 ** getCurrencyDecimalCount(currency);
}

function countDisplayedDecimals(amount: MinorUnits, currency: string): number {
  return Number.isInteger(toMajorUnits(amount, currency)) ? 0 : getCurrencyDecimalCount(currency);
}

const ARABIC_LETTER_PATTERN = /[\u0621-\u064A]/;
/** Ends a symbol such as "ر.س.", and would double the full stop of a sentence. */
const SYMBOL_FULL_STOP_PATTERN = /\.(?=\u200F?$)/;

// Constructing an Intl.NumberFormat costs far more than using one.
const numberFormatCache = new Map<string, Intl.NumberFormat>();

function formatInLanguage(amount: MinorUnits, currency: string, language: Language): string {
  const decimalCount = countDisplayedDecimals(amount, currency);
  const cacheKey = `${language}:${currency}:${decimalCount}`;
  let numberFormat = numberFormatCache.get(cacheKey);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(INTL_LOCALES[language], {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    numberFormatCache.set(cacheKey, numberFormat);
  }
  return toLatinNumerals(numberFormat.format(toMajorUnits(amount, currency)));
}

/** "£30" or "£30.50" */
export function formatMoney(amount: MinorUnits, currency: string, language: Language): string {
  const text = formatInLanguage(amount, currency, language);
  // Without an Arabic symbol, Intl writes "30 UK£", which right-to-left text reorders to "£UK 30".
  return language === 'ar' && !ARABIC_LETTER_PATTERN.test(text)
    ? formatInLanguage(amount, currency, 'en')
    : text.replace(SYMBOL_FULL_STOP_PATTERN, '');
}

/** "30" or "30.50": the text that parseMoneyText reads back as `amount`. */
export function toMoneyText(amount: MinorUnits, currency: string): string {
  return toMajorUnits(amount, currency).toFixed(countDisplayedDecimals(amount, currency));
}

/** NaN unless `text` is digits with at most one decimal separator and the currency's decimals. */
export function parseMoneyText(text: string, currency: string): MinorUnits {
  const decimalCount = getCurrencyDecimalCount(currency);
  const [, integerDigits, decimalDigits = ''] =
    AMOUNT_PATTERN.exec(toLatinDigits(text).trim()) ?? [];
  if (integerDigits === undefined || decimalDigits.length > decimalCount) {
    return NaN;
  }
  return Number(integerDigits + decimalDigits.padEnd(decimalCount, '0'));
}
