import type { ReactNode } from 'react';
import { TEXT_VARIANTS } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { DateTimeInputProps } from '../dateTimeInput';

export function WebDateTimeInput({
  mode,
  value,
  accessibilityLabel,
  onChange,
  onFocus,
  onBlur,
  onSubmit,
}: DateTimeInputProps): ReactNode {
  const { colors, fonts, textAlignments } = useAppTheme();
  return (
    <input
      type={mode}
      value={value ?? ''}
      // A maximum limits the year segment to four digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      aria-label={accessibilityLabel}
      onChange={event => onChange(event.target.value || null)}
      onFocus={onFocus}
      onBlur={onBlur}
      onKeyDown={event => event.key === 'Enter' && onSubmit?.()}
      style={{
        flex: 1,
        minWidth: 0,
        height: 46,
        padding: 0,
        border: 0,
        outline: 0,
        background: 'none',
        color: colors.text,
        textAlign: textAlignments.start,
        font: `${TEXT_VARIANTS.body.fontSize}px ${fonts.medium}`,
      }}
    />
  );
}
