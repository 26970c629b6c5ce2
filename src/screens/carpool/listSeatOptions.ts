import type { Option } from '../../types/option';

export function listSeatOptions(maxSeatCount: number): Option<number>[] {
  return Array.from({ length: maxSeatCount }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }));
}
