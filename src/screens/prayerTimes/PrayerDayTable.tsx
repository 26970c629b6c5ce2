import { DAILY_TIMES, PRAYERS, type DailyTime } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/layout/Flex';
import { getDisplayedPrayer } from '../../components/prayer/getDisplayedPrayer';
import { TimeText } from '../../components/prayer/TimeText';
import { PRAYER_ICONS } from '../../constants/icons';
import { MIN_TOUCH_SIZE, RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import type { PrayerSchedule } from '../../hooks/usePrayerSchedule';
import { ReminderButton } from '../reminders/ReminderButton';
import { RemainingTime } from './RemainingTime';

export const PROGRESS_COLORS = { past: 'secondary', next: 'primary', later: 'text' } as const;

interface PrayerDayTableProps {
  schedule: PrayerSchedule;
  hasReminderButtons?: boolean;
}

function PrayerRow({
  schedule,
  dailyTime,
  hasIqamahColumn,
  hasReminderButtons,
}: PrayerDayTableProps & { dailyTime: DailyTime; hasIqamahColumn: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { name, adhan, iqamah, isEstimated, progress } = getDisplayedPrayer(schedule, dailyTime);
  const color = PROGRESS_COLORS[progress];

  return (
    <Row gap={0} style={[styles.row, progress === 'next' && styles.nextRow]}>
      <Row accessible isExpanded gap={0}>
        <Icon name={PRAYER_ICONS[name]} size={21} color={color} />
        <Row isExpanded isWrapping align="baseline" style={styles.name}>
          <AppText weight="bold" color={color}>
            {t(`prayer.names.${name}`)}
          </AppText>
          {progress === 'next' && <RemainingTime schedule={schedule} />}
        </Row>
        <View style={styles.timeCell}>
          <TimeText color={color} time={adhan?.time} isEstimated={isEstimated} />
        </View>
        {hasIqamahColumn && (
          <View style={styles.timeCell}>
            {iqamah && <TimeText weight="bold" color={color} time={iqamah.time} />}
          </View>
        )}
      </Row>
      <View style={hasReminderButtons ? styles.reminderCell : styles.endCell}>
        {hasReminderButtons && dailyTime !== 'sunrise' && <ReminderButton prayer={dailyTime} />}
      </View>
    </Row>
  );
}

export function PrayerDayTable({
  schedule,
  hasReminderButtons = false,
}: PrayerDayTableProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasIqamahColumn = PRAYERS.some(prayer => getDisplayedPrayer(schedule, prayer).iqamah);
  const columnTitles = hasIqamahColumn
    ? [t('prayer.adhan'), t('prayer.iqamah')]
    : [t('prayer.adhan')];

  return (
    <Column gap={0} style={styles.table}>
      <Row gap={0} justify="flex-end" style={styles.header}>
        {columnTitles.map(title => (
          <View key={title} style={styles.timeCell}>
            <AppText variant="label" color="secondary">
              {title.toUpperCase()}
            </AppText>
          </View>
        ))}
        <View style={hasReminderButtons ? styles.reminderCell : styles.endCell} />
      </Row>
      {DAILY_TIMES.map(dailyTime => (
        <PrayerRow
          key={dailyTime}
          schedule={schedule}
          dailyTime={dailyTime}
          hasIqamahColumn={hasIqamahColumn}
          hasReminderButtons={hasReminderButtons}
        />
      ))}
    </Column>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    table: { marginHorizontal: -10 },
    header: { paddingBottom: 2 },
    row: { minHeight: 46, paddingStart: 10, borderRadius: RADII.tile },
    nextRow: { backgroundColor: colors.primaryTint },
    name: { marginStart: 10, columnGap: 6, rowGap: 0 },
    timeCell: { minWidth: 64, paddingStart: 8, alignItems: 'flex-end' },
    reminderCell: { width: MIN_TOUCH_SIZE },
    endCell: { width: 10 },
  });
}
