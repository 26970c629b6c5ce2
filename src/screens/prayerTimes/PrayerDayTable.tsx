import { DAILY_TIMES, MILLISECONDS_PER_MINUTE, type DailyTime } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/layout/Flex';
import { TimeText } from '../../components/prayer/TimeText';
import { PRAYER_ICONS } from '../../constants/icons';
import { MIN_TOUCH_SIZE, RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import type { PrayerSchedule } from '../../hooks/usePrayerSchedule';
import { ReminderButton } from '../reminders/ReminderButton';
import { getPrayerProgress } from '../../components/prayer/getPrayerProgress';

const PROGRESS_COLORS = { past: 'secondary', next: 'primary', later: 'text' } as const;

function RemainingTime({ now, target }: { now: Date; target: Date }): ReactNode {
  const { t } = useTranslation();
  const totalMinutes = Math.ceil((target.getTime() - now.getTime()) / MILLISECONDS_PER_MINUTE);
  const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  return (
    <AppText variant="caption" color="primary">
      {parts.hours > 0 ? t('prayer.inHours', parts) : t('prayer.inMinutes', parts)}
    </AppText>
  );
}

function PrayerRow({
  schedule,
  name,
  hasIqamahColumn,
}: {
  schedule: PrayerSchedule;
  name: DailyTime;
  hasIqamahColumn: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { day, nextCall, now } = schedule;
  const { adhan, iqamah } = name === 'sunrise' ? { adhan: day.sunrise, iqamah: null } : day[name];
  const progress = getPrayerProgress(schedule, name);
  const color = PROGRESS_COLORS[progress];

  return (
    <Row gap={0} style={[styles.row, progress === 'next' && styles.nextRow]}>
      <Row accessible isExpanded gap={0}>
        <Icon name={PRAYER_ICONS[name]} size={21} color={color} />
        <Row isExpanded isWrapping align="baseline" style={styles.name}>
          <AppText weight="bold" color={color}>
            {t(`prayer.names.${name}`)}
          </AppText>
          {progress === 'next' && nextCall && <RemainingTime now={now} target={nextCall.instant} />}
        </Row>
        <View style={styles.timeCell}>
          <TimeText
            color={color}
            time={adhan?.time}
            isEstimated={day.estimatedTimes.includes(name)}
          />
        </View>
        {hasIqamahColumn && (
          <View style={styles.timeCell}>
            {iqamah && <TimeText weight="bold" color={color} time={iqamah.time} />}
          </View>
        )}
      </Row>
      <View style={styles.reminderCell}>
        {name !== 'sunrise' && <ReminderButton prayer={name} />}
      </View>
    </Row>
  );
}

export function PrayerDayTable({ schedule }: { schedule: PrayerSchedule }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasIqamahColumn = DAILY_TIMES.some(name => name !== 'sunrise' && schedule.day[name].iqamah);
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
      </Row>
      {DAILY_TIMES.map(name => (
        <PrayerRow key={name} schedule={schedule} name={name} hasIqamahColumn={hasIqamahColumn} />
      ))}
    </Column>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    table: { marginHorizontal: -10 },
    header: { paddingEnd: MIN_TOUCH_SIZE, paddingBottom: 2 },
    row: { minHeight: 46, paddingStart: 10, borderRadius: RADII.tile },
    nextRow: { backgroundColor: colors.primaryTint },
    name: { marginStart: 10, columnGap: 6, rowGap: 0 },
    timeCell: { minWidth: 64, paddingStart: 8, alignItems: 'flex-end' },
    reminderCell: { width: MIN_TOUCH_SIZE },
  });
}
