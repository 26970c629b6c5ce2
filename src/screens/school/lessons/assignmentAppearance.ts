import type { AssignmentKind, Behaviour } from '@riwaq/core';
import type { IconName } from '../../../constants/icons';
import type { Tone } from '../../../constants/theme';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const KIND_APPEARANCES: Record<AssignmentKind, Appearance> = {
  quran: { icon: 'book-open-page-variant-outline', tone: 'success' },
  standard: { icon: 'notebook-outline', tone: 'info' },
};

export const BEHAVIOUR_APPEARANCES: Record<Behaviour, Appearance> = {
  excellent: { icon: 'emoticon-excited-outline', tone: 'success' },
  good: { icon: 'emoticon-happy-outline', tone: 'info' },
  fair: { icon: 'emoticon-neutral-outline', tone: 'warning' },
  poor: { icon: 'emoticon-sad-outline', tone: 'danger' },
};
