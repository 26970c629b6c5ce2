import { detectTextDirection } from './bidirectionalText';

/** "Abdul Rahman" and "عبد الله" are each one name. */
const GIVEN_NAME_PATTERN = /^((abd(u[lrs]|el)?|عبد) )?\S+/i;
/** Includes the Arabic article, with which most family names start. */
const WORD_SEPARATOR_PATTERN = /\s+(?:ال)?/;

export function getGivenName(name: string): string {
  return GIVEN_NAME_PATTERN.exec(name)?.[0] ?? name;
}

export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(WORD_SEPARATOR_PATTERN)
    .map(([initial]) => initial);
  // Two adjacent Arabic letters read as a word.
  const separator = detectTextDirection(name) === 'rtl' ? '\u2009' : '';
  return [firstInitial, ...otherInitials.slice(-1)].join(separator).toUpperCase();
}
