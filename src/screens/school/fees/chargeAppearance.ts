import type { ChargeStatus, PaymentMethod } from '@riwaq/core';
import type { IconName } from '../../../constants/icons';
import type { Tone } from '../../../constants/theme';

export const CHARGE_APPEARANCES: Record<ChargeStatus, { icon: IconName; tone: Tone }> = {
  overdue: { icon: 'cash-clock', tone: 'danger' },
  due: { icon: 'cash', tone: 'warning' },
  upcoming: { icon: 'calendar-clock-outline', tone: 'neutral' },
  paid: { icon: 'cash-check', tone: 'success' },
  waived: { icon: 'hand-heart-outline', tone: 'info' },
  cancelled: { icon: 'cash-remove', tone: 'neutral' },
};

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  transfer: 'bank-outline',
  card: 'credit-card-outline',
  cheque: 'card-text-outline',
  other: 'wallet-outline',
};
