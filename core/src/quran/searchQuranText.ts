import type { AyahReference } from './ayahReference';
import { toQuranDisplayText, type QuranText } from './quranText';

export interface AyahMatch extends AyahReference {
  storedText: string;
  /** The first match in `storedText`. `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
}

interface AyahExcerpt {
  before: string;
  /** Whole words, because styling part of an Arabic word breaks the joins between its letters. */
  match: string;
  after: string;
}

const MIN_QUERY_LENGTH = 2;
const CONTEXT_WORD_COUNT = 4;
const ELLIPSIS = '…';

/** Vowel marks, recitation signs, tatweel and the thin space inside a word of 2:72. */
const MARKS_PATTERN = '[\u0640\u064B-\u065F\u0670\u06D6-\u06ED\u2009]*';

/** Everything but spaces and letters, including alef wasla and those of Persian and Urdu keyboards. */
const IGNORED_QUERY_CHARACTERS = /[^ \u0621-\u063A\u0641-\u064A\u0671\u06A9\u06C1\u06CC]/g;

/** How the Uthmani script may write what is typed. Any other letter matches only itself. */
const LETTER_PATTERNS = [
  // Alef: also a dagger alef, alone or on waw or alef maksura, and hamza above or before it.
  { letters: 'اأإآٱ', pattern: '(?:[اأإٱ\u0654]|[وى]?\u0670|ء\u064Eا)' },
  // Hamza: on any seat, or on none.
  { letters: 'ءؤئ', pattern: '[ءؤئ\u0654\u0655]' },
  // Yeh and waw: also their small forms.
  { letters: 'يىی', pattern: '[يى\u06E6\u06E7]' },
  { letters: 'و', pattern: '[وؤ\u06E5]' },
  // Teh marbuta: sometimes written as teh, and often typed as heh.
  { letters: 'ة', pattern: '[ةت]' },
  { letters: 'هہ', pattern: '[هة]' },
  { letters: 'ک', pattern: 'ك' },
  // The vocative particle is joined to the next word.
  { letters: ' ', pattern: ' ?' },
];

/** Common words that differ by more than LETTER_PATTERNS allows: al-layl and aqsa. */
function toUthmaniSpelling(query: string): string {
  return query.replace(/الليل/g, 'اليل').replace(/[اأ]قصى/g, 'أقصا');
}

function normalizeQuery(query: string): string {
  return query.replace(/\s/g, ' ').replace(IGNORED_QUERY_CHARACTERS, '').replace(/ +/g, ' ').trim();
}

/** Skipping the marks in the pattern, not stripping them from the text, leaves no index to build. */
function createQueryPattern(query: string): RegExp {
  const letterPatterns = [...toUthmaniSpelling(normalizeQuery(query))].map(
    letter => LETTER_PATTERNS.find(({ letters }) => letters.includes(letter))?.pattern ?? letter,
  );
  return new RegExp(letterPatterns.join(MARKS_PATTERN));
}

export function isQuranTextQuery(query: string): boolean {
  return normalizeQuery(query).length >= MIN_QUERY_LENGTH;
}

/** Finds the Arabic phrase `query`, with or without vowel marks. Matches are in mushaf order. */
export function searchQuranText(quranText: QuranText, query: string): AyahMatch[] {
  if (!isQuranTextQuery(query)) {
    return [];
  }
  const pattern = createQueryPattern(query);
  return quranText.flatMap((storedTexts, surahIndex) =>
    storedTexts.flatMap((storedText, ayahIndex) => {
      const match = pattern.exec(storedText);
      if (!match) {
        return [];
      }
      return {
        surah: surahIndex + 1,
        ayah: ayahIndex + 1,
        storedText,
        startIndex: match.index,
        endIndex: match.index + match[0].length,
      };
    }),
  );
}

/** The matched words with a few on each side, ready to display. */
export function createAyahExcerpt({ storedText, startIndex, endIndex }: AyahMatch): AyahExcerpt {
  const words = toQuranDisplayText(storedText).split(' ');
  const startWordIndex = storedText.slice(0, startIndex).split(' ').length - 1;
  const endWordIndex = storedText.slice(0, endIndex).split(' ').length;
  const wordsBefore = words.slice(0, startWordIndex);
  const wordsAfter = words.slice(endWordIndex);
  const getEllipsis = (context: string[]): string =>
    context.length > CONTEXT_WORD_COUNT ? ELLIPSIS : '';

  return {
    before: getEllipsis(wordsBefore) + wordsBefore.slice(-CONTEXT_WORD_COUNT).join(' '),
    match: words.slice(startWordIndex, endWordIndex).join(' '),
    after: wordsAfter.slice(0, CONTEXT_WORD_COUNT).join(' ') + getEllipsis(wordsAfter),
  };
}
