import type { Language } from './language';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** A text takes the direction of its first letter or mark. */
export const DIRECTION_MARKS: Record<Language, string> = { en: '\u200E', ar: '\u200F' };

/** Characters that a sentence in the language can reorder: in Arabic, "£30" becomes "30£". */
const FOREIGN_CHARACTER_PATTERNS: Record<Language, RegExp> = {
  en: /[\u0600-\u06FF]/,
  ar: /[^\u0600-\u06FF\u2068\u2069\d\s.,:]/,
};

/** Makes `text` keep its own direction inside a line of the opposite direction. */
export function isolateText(text: string): string {
  // A line break ends an isolate.
  return text.replace(/.+/g, line => FIRST_STRONG_ISOLATE + line + POP_DIRECTIONAL_ISOLATE);
}

/** Makes `text` safe at any position of a sentence in `language`, including the first. */
export function isolateForeignText(text: string, language: Language): string {
  return FOREIGN_CHARACTER_PATTERNS[language].test(text)
    ? DIRECTION_MARKS[language] + isolateText(text)
    : text;
}

function createTemplateTag(language: Language) {
  return (strings: TemplateStringsArray, ...values: unknown[]): string =>
    String.raw(
      { raw: strings },
      ...values.map(value => isolateForeignText(String(value), language)),
    );
}

/** Template tags that apply isolateForeignText to each value. */
export const formatEnglish = createTemplateTag('en');
export const formatArabic = createTemplateTag('ar');

/** By the majority of characters, because an English article often opens with an Arabic greeting. */
export function detectTextDirection(text: string): 'ltr' | 'rtl' {
  const arabicLetterCount = text.match(/[\u0621-\u06D3]/g)?.length ?? 0;
  const otherLetterCount = text.match(/[A-Za-z\u0400-\u04FF\u0904-\u1FFF]/g)?.length ?? 0;
  return arabicLetterCount > otherLetterCount ? 'rtl' : 'ltr';
}
