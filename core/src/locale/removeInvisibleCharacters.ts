/** Removes zero-width spaces and text direction marks. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g, '');
}
