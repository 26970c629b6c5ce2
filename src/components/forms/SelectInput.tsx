import { useState, type ReactNode } from 'react';
import type { OptionValue } from '../../types/option';
import type { SingleChoiceProps } from '../common/ChipGroup';
import { OptionSheet } from '../overlays/OptionSheet';
import { InputFrame } from './InputFrame';
import { PickerButton } from './PickerButton';

/** A picker for use outside a form. Inside one, use SelectField. */
export function SelectInput<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
  hasError,
}: SingleChoiceProps<Value> & { hasError?: boolean }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <InputFrame hasError={hasError}>
        <PickerButton
          accessibilityLabel={accessibilityLabel}
          valueText={options.find(option => option.value === value)?.label}
          onPress={() => setIsOpen(true)}
        />
      </InputFrame>
      {isOpen && (
        <OptionSheet
          title={accessibilityLabel}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
