import type { Grade } from '@riwaq/core';
import type { Tone } from '../../../constants/theme';

/** `grades` is highest first. */
export function getGradeTone({ letter }: Grade, grades: readonly Grade[]): Tone {
  if (letter === grades[0]?.letter) {
    return 'success';
  }
  if (letter === grades.at(-1)?.letter) {
    return 'danger';
  }
  return letter === grades.at(-2)?.letter ? 'warning' : 'info';
}
