import { useState, type ReactNode } from 'react';
import type { Option, OptionValue } from '../../types/option';
import { OptionSheet } from '../overlays/OptionSheet';
import { Chip } from './Chip';

interface FilterChipProps<Value extends OptionValue> {
  /** The sheet's title, and the chip's text while `value` is null. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function FilterChip<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption =
    value === null ? undefined : options.find(option => option.value === value);
  return (
    <>
      <Chip
        role="button"
        label={selectedOption?.label ?? label}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
