export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** A CalendarDate or a WallClockTime, according to `mode`. */
  value: string | null;
  accessibilityLabel: string;
  onChange: (value: string | null) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  onSubmit?: () => void;
}
