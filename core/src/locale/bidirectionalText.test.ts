import { detectTextDirection, formatArabic, formatEnglish } from './bidirectionalText';

it('keeps an English sentence left to right when it starts with an Arabic name', () => {
  expect(formatEnglish`${'عائشة'} was absent`).toBe('\u200E\u2068عائشة\u2069 was absent');
});

it('isolates an amount in an Arabic sentence', () => {
  expect(formatArabic`المتبقي ${'£30'}`).toBe('المتبقي \u200F\u2068£30\u2069');
});

it('adds nothing to values in the direction of the sentence', () => {
  expect(formatArabic`${'الفجر'} الساعة ${'05:10'}`).toBe('الفجر الساعة 05:10');
});

it.each([
  ['بسم الله. Welcome to our mosque.', 'ltr'],
  ['Noor: مرحبًا بكم في مسجدنا', 'rtl'],
])('detects the direction of "%s" as %s', (text, expectedDirection) => {
  expect(detectTextDirection(text)).toBe(expectedDirection);
});
