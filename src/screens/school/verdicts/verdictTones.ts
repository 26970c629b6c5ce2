import type { VerdictStatus } from '@riwaq/core';
import type { Tone } from '../../../constants/theme';

export const VERDICT_TONES: Record<VerdictStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
};
