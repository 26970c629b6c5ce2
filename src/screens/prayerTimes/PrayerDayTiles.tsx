import { DAILY_TIMES, type DailyTime } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Column, Row } from '../../components/layout/Flex';
import { getDisplayedPrayer } from '../../components/prayer/getDisplayedPrayer';
import { PrayerArch } from '../../components/prayer/PrayerArch';
import { TimeText } from '../../components/prayer/TimeText';
import { RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import type { PrayerSchedule } from '../../hooks/usePrayerSchedule';
import { ReminderButton } from '../reminders/ReminderButton';
import { PROGRESS_COLORS } from './PrayerDayTable';
import { RemainingTime } from './RemainingTime';

function PrayerTile({
  schedule,
  dailyTime,
}: {
  schedule: PrayerSchedule;
  dailyTime: DailyTime;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const styles = useStyles(createStyles);
  const { name, adhan, iqamah, isEstimated, progress } = getDisplayedPrayer(schedule, dailyTime);
  const color = PROGRESS_COLORS[progress];

  return (
    <Column
      gap={0}
      justify="space-between"
      style={[styles.tile, progress === 'next' && styles.nextTile]}
    >
      <Column accessible align="center" gap={0}>
        <PrayerArch name={name} width={64} />
        <AppText weight="bold" color={color} style={styles.name}>
          {t(`prayer.names.${name}`)}
        </AppText>
        <TimeText
          isDayPeriodHidden
          variant="title"
          color={color}
          time={adhan?.time}
          isEstimated={isEstimated}
        />
        {iqamah && (
          <AppText weight="semibold" color={color} align="center">
            {t(name === 'jumuah' ? 'home.startTime' : 'home.iqamahTime', {
              time: formatTime(iqamah.time),
            })}
          </AppText>
        )}
      </Column>
      <Row isWrapping justify="center" gap={0}>
        {progress === 'next' && <RemainingTime schedule={schedule} />}
        {dailyTime !== 'sunrise' && <ReminderButton prayer={dailyTime} />}
      </Row>
    </Column>
  );
}

/** The day from side to side, for a card that spans a wide screen. */
export function PrayerDayTiles({ schedule }: { schedule: PrayerSchedule }): ReactNode {
  return (
    <Row align="stretch" gap={4}>
      {DAILY_TIMES.map(dailyTime => (
        <PrayerTile key={dailyTime} schedule={schedule} dailyTime={dailyTime} />
      ))}
    </Row>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    tile: { flex: 1, paddingTop: 16, borderRadius: RADII.card },
    nextTile: { backgroundColor: colors.primaryTint },
    name: { marginTop: 10 },
  });
}
