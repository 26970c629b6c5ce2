import { DAILY_TIMES, PRAYERS, type DailyTime } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Column, Row } from '../../components/layout/Flex';
import { getDisplayedPrayer } from '../../components/prayer/getDisplayedPrayer';
import { PrayerArch } from '../../components/prayer/PrayerArch';
import { TimeText } from '../../components/prayer/TimeText';
import { DENSE_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { PrayerSchedule } from '../../hooks/usePrayerSchedule';
import { ReminderButton } from '../reminders/ReminderButton';
import { RemainingTime } from './RemainingTime';

export const PROGRESS_COLORS = { past: 'secondary', next: 'primary', later: 'text' } as const;

const TIME_CELL_WIDTH = 64;

function TimeCell({ children }: { children: ReactNode }): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, DENSE_MAX_FONT_SCALE);
  return (
    <Column align="flex-end" style={{ minWidth: TIME_CELL_WIDTH * fontScale, marginStart: 2 }}>
      {children}
    </Column>
  );
}

interface PrayerDayTableProps {
  schedule: PrayerSchedule;
  hasReminderButtons?: boolean;
}

export function PrayerDayTable({
  schedule,
  hasReminderButtons = false,
}: PrayerDayTableProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompact();
  const hasIqamahColumn = PRAYERS.some(prayer => getDisplayedPrayer(schedule, prayer).iqamah);
  const columnTitles = hasIqamahColumn
    ? [t('prayer.adhan'), t('prayer.iqamah')]
    : [t('prayer.adhan')];
  const endCellStyle = hasReminderButtons ? styles.reminderCell : styles.endCell;

  function renderRow(dailyTime: DailyTime): ReactNode {
    const { name, adhan, iqamah, isEstimated, progress } = getDisplayedPrayer(schedule, dailyTime);
    const textProps = {
      color: PROGRESS_COLORS[progress],
      maxFontSizeMultiplier: DENSE_MAX_FONT_SCALE,
    };
    return (
      <Row key={dailyTime} gap={0} style={[styles.row, progress === 'next' && styles.nextRow]}>
        <Row accessible isExpanded gap={0}>
          <Row isExpanded gap={12}>
            {!isCompact && <PrayerArch name={name} width={32} />}
            <View style={styles.name}>
              <AppText {...textProps} weight="bold">
                {t(`prayer.names.${name}`)}
              </AppText>
              {progress === 'next' && <RemainingTime schedule={schedule} />}
            </View>
          </Row>
          <TimeCell>
            <TimeText {...textProps} time={adhan?.time} isEstimated={isEstimated} />
          </TimeCell>
          {hasIqamahColumn && (
            <TimeCell>
              {iqamah && <TimeText {...textProps} weight="bold" time={iqamah.time} />}
            </TimeCell>
          )}
        </Row>
        <View style={endCellStyle}>
          {hasReminderButtons && dailyTime !== 'sunrise' && <ReminderButton prayer={dailyTime} />}
        </View>
      </Row>
    );
  }

  return (
    <Column gap={0} style={styles.table}>
      <Row gap={0} justify="flex-end" style={styles.header}>
        {columnTitles.map(title => (
          <TimeCell key={title}>
            <AppText variant="label" color="secondary" maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
              {title.toUpperCase()}
            </AppText>
          </TimeCell>
        ))}
        <View style={endCellStyle} />
      </Row>
      {DAILY_TIMES.map(renderRow)}
    </Column>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    table: { marginHorizontal: -10 },
    header: { paddingBottom: 2 },
    row: { minHeight: 46, paddingStart: 10, borderRadius: RADII.tile },
    nextRow: { backgroundColor: colors.primaryTint },
    name: { flex: 1, paddingVertical: 8 },
    reminderCell: { width: MIN_TOUCH_SIZE },
    endCell: { width: 10 },
  });
}
