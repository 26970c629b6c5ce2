import { formatBillingPeriod, type FeeCharge } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

interface ChargeTexts {
  /** "Tuition · January 2027" */
  getTitle: (charge: FeeCharge) => string;
  /** "Was due 5 January" */
  describeDueDate: (charge: FeeCharge) => string;
}

export function useChargeTexts(): ChargeTexts {
  const { t } = useTranslation();
  const { language, formatRecordDate } = useFormatters();
  return {
    getTitle: charge => joinDetails(charge.feeName, formatBillingPeriod(charge, language)),
    describeDueDate: ({ status, dueDate }) =>
      t(status === 'overdue' ? 'fees.charge.wasDueOn' : 'fees.charge.dueOn', {
        date: formatRecordDate(dueDate),
      }),
  };
}
