import { toLatinDigits } from './toLatinDigits';

/** The `tel:` URL of the first number in `phone`, which may list several. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${toLatinDigits(phone).replace(/(,| \/).*|[^\d+]/g, '')}`;
}
