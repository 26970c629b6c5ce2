import { getDateParts, type CalendarDate, type RegisterKey } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedPressable } from '../../../../components/animations/AnimatedPressable';
import { AppText } from '../../../../components/common/AppText';
import { Row } from '../../../../components/layout/Flex';
import { MIN_TOUCH_SIZE } from '../../../../constants/theme';
import { useFormatters } from '../../../../hooks/useFormatters';
import { toSheetDestination } from '../toSheetDestination';
import { monthTableStyles } from './monthTableStyles';

/** Each date opens its register. */
export function MonthDateHeader({
  registerKey,
  dates,
}: {
  registerKey: RegisterKey;
  dates: CalendarDate[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View style={[monthTableStyles.row, { marginBottom: -8 }]}>
      <AppText variant="label" color="secondary" style={monthTableStyles.nameColumn}>
        {t('common.roles.student')}
      </AppText>
      <Row gap={4} isExpanded>
        {dates.map(date => (
          <AnimatedPressable
            key={date}
            aria-label={formatDate(date, 'weekdayDayMonth')}
            to={toSheetDestination({ ...registerKey, date })}
            style={[monthTableStyles.dateColumn, { minHeight: MIN_TOUCH_SIZE }]}
          >
            <AppText variant="label" weight="medium" color="secondary" numberOfLines={1}>
              {formatDate(date, 'weekdayShort')}
            </AppText>
            <AppText weight="bold" color="primary" isNumeric>
              {getDateParts(date).day}
            </AppText>
          </AnimatedPressable>
        ))}
      </Row>
      <AppText variant="label" color="secondary" align="end" style={monthTableStyles.rateColumn}>
        {t('attendance.rateColumn')}
      </AppText>
    </View>
  );
}
