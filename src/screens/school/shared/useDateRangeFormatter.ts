import { getDateParts, type DateRange } from '@riwaq/core';
import { useFormatters } from '../../../hooks/useFormatters';

/** "4 January – 30 April 2027", or one date for a range of one day. */
export function useDateRangeFormatter(): (range: DateRange) => string {
  const { formatDate } = useFormatters();
  return ({ startDate, endDate }) => {
    const endText = formatDate(endDate, 'dayMonthYear');
    if (startDate === endDate) {
      return endText;
    }
    const isSameYear = getDateParts(startDate).year === getDateParts(endDate).year;
    return `${formatDate(startDate, isSameYear ? 'dayMonth' : 'dayMonthYear')} – ${endText}`;
  };
}
