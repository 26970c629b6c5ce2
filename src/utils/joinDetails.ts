import { dir as getDirection } from 'i18next';

const RIGHT_TO_LEFT_MARK = '\u200F';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** "0.6 km · Parking". Skips empty parts. In Arabic, a Latin part does not reverse the line. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  const texts = parts.filter(Boolean);
  if (getDirection() === 'ltr' || texts.length < 2) {
    return texts.join(' · ');
  }
  const isolatedTexts = texts.map(text => FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE);
  return RIGHT_TO_LEFT_MARK + isolatedTexts.join(' · ');
}
