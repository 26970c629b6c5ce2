import type { ReactNode } from 'react';
import type { Option, OptionValue } from '../../types/option';
import { Row } from '../layout/Flex';
import { Chip } from './Chip';

export interface SingleChoiceProps<Value extends OptionValue> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
}

/** One choice among a few. Wraps onto more lines unless it is inside a HorizontalScroll. */
export function ChipGroup<Value extends OptionValue>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={accessibilityLabel} isWrapping style={{ rowGap: 0 }}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
