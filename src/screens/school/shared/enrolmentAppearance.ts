import type { EnrolmentChange } from '@riwaq/core';
import type { IconName } from '../../../constants/icons';
import type { Tone } from '../../../constants/theme';

export const ENROLMENT_CHANGE_APPEARANCES: Record<EnrolmentChange, { icon: IconName; tone: Tone }> =
  {
    joined: { icon: 'account-plus-outline', tone: 'success' },
    moved: { icon: 'swap-horizontal', tone: 'primary' },
    graduated: { icon: 'school-outline', tone: 'info' },
    withdrawn: { icon: 'account-arrow-right-outline', tone: 'warning' },
  };
