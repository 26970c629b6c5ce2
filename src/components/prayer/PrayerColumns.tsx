import { PRAYERS, type Prayer } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../layout/Flex';
import { TimeText } from './TimeText';
import { PRAYER_ICONS } from '../../constants/icons';
import { RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { PrayerSchedule } from '../../hooks/usePrayerSchedule';
import { getDisplayedPrayer } from './getDisplayedPrayer';

const PROGRESS_COLORS = { past: 'secondary', next: 'onPrimary', later: 'text' } as const;

/** Five columns do not fit a phone at a larger size. PrayerDayTable shows the times larger. */
const MAX_FONT_SCALE = 1.25;

interface PrayerColumnsProps {
  schedule: PrayerSchedule;
  /** Adds icons and marks the next prayer. */
  isProminent?: boolean;
}

function PrayerColumn({
  schedule,
  prayer,
  isProminent,
}: PrayerColumnsProps & { prayer: Prayer }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompact();
  const displayedPrayer = getDisplayedPrayer(schedule, prayer);
  const { name, adhan, iqamah, isEstimated } = displayedPrayer;
  const progress = isProminent ? displayedPrayer.progress : 'later';
  const color = PROGRESS_COLORS[progress];
  const detailColor = progress === 'next' ? color : 'secondary';

  return (
    <Column
      accessible
      align="center"
      gap={isProminent ? 2 : 0}
      style={[isProminent && styles.prominent, progress === 'next' && styles.next]}
    >
      <AppText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        variant="caption"
        weight={isProminent ? 'semibold' : 'medium'}
        color={isProminent ? color : detailColor}
      >
        {t(`prayer.names.${name}`)}
      </AppText>
      {isProminent && <Icon name={PRAYER_ICONS[name]} size={21} color={color} />}
      <TimeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isDayPeriodHidden={isCompact}
        weight="bold"
        color={color}
        time={adhan?.time}
        isEstimated={isEstimated}
      />
      {iqamah && (
        <TimeText
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isDayPeriodHidden={isCompact}
          variant="caption"
          color={detailColor}
          time={iqamah.time}
        />
      )}
    </Column>
  );
}

/** The five prayers side by side, each with its adhan above its iqamah. */
export function PrayerColumns(props: PrayerColumnsProps): ReactNode {
  return (
    <Row justify="space-between" align="stretch" gap={2} isWrapping>
      {PRAYERS.map(prayer => (
        <PrayerColumn key={prayer} prayer={prayer} {...props} />
      ))}
    </Row>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    prominent: { flexGrow: 1, minWidth: '18%', paddingVertical: 8, borderRadius: RADII.tile },
    next: { backgroundColor: colors.primary },
  });
}
