import { formatMoney, type MinorUnits } from '@riwaq/core';
import { useLanguage } from '../../../hooks/useLanguage';
import { useGetSchoolQuery } from '../../../services/schoolApi';

interface SchoolMoney {
  /** Undefined until the school has loaded. */
  currency: string | undefined;
  /** "£30". A dash while the currency is unknown, because a guess could misplace the decimal point. */
  formatAmount: (amount: MinorUnits) => string;
}

export function useSchoolMoney(organizationId: string): SchoolMoney {
  const language = useLanguage();
  const currency = useGetSchoolQuery(organizationId, { refetchOnMountOrArgChange: false })
    .currentData?.currency;
  return {
    currency,
    formatAmount: amount => (currency ? formatMoney(amount, currency, language) : '–'),
  };
}
