import type { IconName } from '../constants/icons';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}
