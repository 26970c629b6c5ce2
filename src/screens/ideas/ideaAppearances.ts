import type { IdeaStatus } from '@riwaq/core';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';

export const IDEA_APPEARANCES: Record<IdeaStatus, { icon: IconName; tone: Tone }> = {
  open: { icon: 'lightbulb-on-outline', tone: 'primary' },
  planned: { icon: 'calendar-check-outline', tone: 'info' },
  done: { icon: 'check-circle-outline', tone: 'success' },
};
