import { describe, expect, it } from 'vitest';
import { formatMoney, parseMoneyText, toMoneyText } from './money';

describe('formatMoney', () => {
  it.each([
    [3000, 'GBP', '£30'],
    [3050, 'GBP', '£30.50'],
    [742000, 'GBP', '£7,420'],
    [3050, 'JPY', '¥3,050'],
    [3050, 'KWD', 'KWD\u00A03.050'],
  ])('formats %i minor units of %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency, 'en')).toBe(expected);
  });

  it('keeps Latin digits in Arabic', () => {
    expect(formatMoney(3050, 'SAR', 'ar')).toContain('30.50');
  });

  it('omits the full stop after an Arabic symbol', () => {
    expect(formatMoney(3000, 'SAR', 'ar')).toBe('\u200F30\u00A0ر.س\u200F');
  });

  it('writes a currency without an Arabic symbol as in English', () => {
    expect(formatMoney(3050, 'GBP', 'ar')).toBe('£30.50');
  });
});

describe('parseMoneyText', () => {
  it.each([
    ['30', 'GBP', 3000],
    ['19.99', 'GBP', 1999],
    ['30,5', 'EUR', 3050],
    ['.5', 'GBP', 50],
    ['٣٠٫٥', 'SAR', 3050],
    ['3000', 'JPY', 3000],
    ['1.005', 'KWD', 1005],
  ])('reads "%s" in %s as %i minor units', (text, currency, expected) => {
    expect(parseMoneyText(text, currency)).toBe(expected);
  });

  it.each([
    ['1,000', 'GBP'],
    ['30.5', 'JPY'],
    ['1.0005', 'KWD'],
    ['-5', 'GBP'],
    ['1e3', 'GBP'],
    ['.', 'GBP'],
    ['', 'GBP'],
  ])('rejects "%s" in %s', (text, currency) => {
    expect(parseMoneyText(text, currency)).toBeNaN();
  });
});

describe('toMoneyText', () => {
  it.each([
    [300000, 'GBP', '3000'],
    [3050, 'GBP', '30.50'],
    [1005, 'KWD', '1.005'],
  ])('writes %i minor units of %s as %s', (amount, currency, expected) => {
    expect(toMoneyText(amount, currency)).toBe(expected);
  });
});
