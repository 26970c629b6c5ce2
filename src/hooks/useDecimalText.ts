import { useState } from 'react';
import { parseDecimal } from '../utils/parseDecimal';

/** The text of an input that holds `value`, and its change handler. A blank input holds null. */
export function useDecimalText(
  value: number | null,
  onChange: (value: number | null) => void,
): [text: string, changeText: (nextText: string) => void] {
  const [typedText, setTypedText] = useState('');
  // Text such as "1." stays as typed for as long as it means `value`.
  const text = Object.is(parseDecimal(typedText), value) ? typedText : String(value ?? '');

  function changeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseDecimal(nextText));
  }

  return [text, changeText];
}
