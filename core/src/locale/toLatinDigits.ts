/** Replaces Arabic-Indic and Persian digits, whose code points end in the digit's value. */
export function toLatinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));
}

/** For the output of Intl, because Hermes on iOS ignores `nu-latn` in a locale. */
export function toLatinNumerals(text: string): string {
  return toLatinDigits(text).replaceAll('٫', '.').replaceAll('٬', ',');
}
