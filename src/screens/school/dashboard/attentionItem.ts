import type { SectionName } from '@riwaq/core';
import type { IconName } from '../../../constants/icons';
import type { Tone } from '../../../constants/theme';
import type { Destination } from '../../../navigation/routeTypes';
import { joinDetails } from '../../../utils/joinDetails';

const MAX_NAMED_CLASS_COUNT = 3;

export interface AttentionItem {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  to: Destination;
}

export function describeClasses(sections: SectionName[]): string {
  const names = [...new Set(sections.map(section => section.className))];
  return joinDetails(
    ...names.slice(0, MAX_NAMED_CLASS_COUNT),
    names.length > MAX_NAMED_CLASS_COUNT && '…',
  );
}
