import { ATTENDANCE_STATUSES, type AttendanceCounts } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Row } from '../../../components/layout/Flex';
import { DENSE_MAX_FONT_SCALE, RADII, TONE_COLORS } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { STATUS_TONES } from './attendanceAppearance';

export function AttendanceCountTiles({ counts }: { counts: AttendanceCounts }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatters();
  return (
    <Row align="stretch">
      {ATTENDANCE_STATUSES.map(status => {
        const { foreground, background } = TONE_COLORS[STATUS_TONES[status]];
        return (
          <View
            key={status}
            accessible
            role="group"
            aria-label={t(`attendance.counts.${status}`, { total: counts[status] })}
            style={[styles.tile, { backgroundColor: colors[background] }]}
          >
            <AppText variant="subtitle" weight="extrabold" color={foreground} isNumeric>
              {formatNumber(counts[status])}
            </AppText>
            <AppText
              variant="label"
              color={foreground}
              align="center"
              maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
            >
              {t(`attendance.statuses.${status}`)}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 7,
    paddingBottom: 10,
    borderRadius: RADII.control,
  },
});
