import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { GridCellInputProps } from '../gridCellInput';

/** For tablets, where a cell is chosen by touch. */
export function NativeGridCellInput({
  value,
  placeholder,
  accessibilityLabel,
  textStyle,
  onSelect,
  onCommit,
}: GridCellInputProps): ReactNode {
  const [typedText, setTypedText] = useState<string | null>(null);

  function commitTypedText(): void {
    if (typedText !== null) {
      onCommit(typedText);
      setTypedText(null);
    }
  }

  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={typedText ?? value}
      placeholder={placeholder}
      placeholderTextColor={textStyle.color}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      maxFontSizeMultiplier={1.3}
      onFocus={() => onSelect(false)}
      onChangeText={setTypedText}
      onBlur={commitTypedText}
      style={[styles.input, textStyle]}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, padding: 0, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
