import type { IdeaListName } from '@riwaq/core';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';

export const IDEA_APPEARANCES: Record<IdeaListName, { icon: IconName; tone: Tone }> = {
  open: { icon: 'lightbulb-on-outline', tone: 'primary' },
  planned: { icon: 'calendar-check-outline', tone: 'info' },
  done: { icon: 'check-circle-outline', tone: 'success' },
  own: { icon: 'lightbulb-outline', tone: 'primary' },
};
