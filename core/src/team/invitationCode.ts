import { removeInvisibleCharacters } from '../locale/removeInvisibleCharacters';
import { toLatinDigits } from '../locale/toLatinDigits';

/** Omits 0, 1, I, L and O, which are misread on paper. */
export const INVITATION_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITATION_CODE_LENGTH = 10;

/** Accepts a code in any case, with spaces or hyphens, or a whole invitation URL. */
export function normalizeInvitationCode(text: string): string {
  const code = /[?&]code=([\w-]+)/.exec(text)?.[1] ?? text;
  return toLatinDigits(removeInvisibleCharacters(code)).replace(/[\s-]/g, '').toUpperCase();
}

/** `ABCDE23456` becomes `ABCDE-23456`. */
export function formatInvitationCode(code: string): string {
  const middleIndex = INVITATION_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}

export function buildInvitationUrl(origin: string, code: string): string {
  return `${origin}/join?code=${code}`;
}
