import { DIRECTION_MARKS, isolateForeignText, isolateText } from '@riwaq/core';
import { getLanguage } from '../hooks/useLanguage';

/** "0.6 km · Parking". Skips empty parts, and keeps the rest in reading order in any script. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  const texts = parts.filter((part): part is string => Boolean(part));
  if (texts.length < 2) {
    return texts.join('');
  }
  return getLanguage() === 'ar'
    ? DIRECTION_MARKS.ar + texts.map(isolateText).join(' · ')
    : texts.map(text => isolateForeignText(text, 'en')).join(' · ');
}
