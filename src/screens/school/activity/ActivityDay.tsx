import { getDateParts, type ActivityEntry, type CalendarDate } from '@riwaq/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/RowGroup';
import { Column, Row } from '../../../components/layout/Flex';
import { RADII, type AppTheme } from '../../../constants/theme';
import { useStyles } from '../../../hooks/useAppTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DateGroup } from '../shared/groupByDate';
import { ActivityRow } from './ActivityRow';

/** One date of the timeline. Its line joins that of the next date when no gap separates them. */
export function ActivityDay({
  date,
  items,
  today,
}: DateGroup<ActivityEntry> & { today: CalendarDate }): ReactNode {
  const { formatRelativeDate } = useFormatters();
  const styles = useStyles(createStyles);
  const isThisYear = getDateParts(date).year === getDateParts(today).year;

  return (
    <Row align="stretch" gap={12}>
      <Column align="center" gap={4}>
        <View style={styles.dot} />
        <View style={styles.line} />
      </Column>
      <Column isExpanded gap={8} style={styles.content}>
        <AppText role="heading" aria-level={2} weight="bold">
          {formatRelativeDate(date, today, isThisYear ? 'weekdayDayMonth' : 'dayMonthYear')}
        </AppText>
        <RowGroup>
          {items.map(({ sortKey, activity }) => (
            <ActivityRow key={sortKey} activity={activity} />
          ))}
        </RowGroup>
      </Column>
    </Row>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    dot: {
      width: 12,
      height: 12,
      marginTop: 4,
      borderRadius: RADII.pill,
      borderWidth: 3,
      borderColor: colors.primary,
    },
    line: { flex: 1, width: 2, backgroundColor: colors.border },
    content: { paddingBottom: 16 },
  });
}
