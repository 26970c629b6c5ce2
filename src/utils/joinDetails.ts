import { dir as getDirection } from 'i18next';
import { isolateText } from './isolateText';

const RIGHT_TO_LEFT_MARK = '\u200F';

/** "0.6 km · Parking". Skips empty parts. In Arabic, a Latin part does not reverse the line. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  const texts = parts.filter((part): part is string => Boolean(part));
  if (getDirection() === 'ltr' || texts.length < 2) {
    return texts.join(' · ');
  }
  return RIGHT_TO_LEFT_MARK + texts.map(isolateText).join(' · ');
}
