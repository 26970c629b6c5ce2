/** Replaces Arabic-Indic and Persian digits, whose code points end in the digit's value. */
export function toLatinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));
}
