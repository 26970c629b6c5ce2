import { ATTENDANCE_STATUSES, type AttendanceCounts } from '@riwaq/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../../components/layout/Flex';
import { RADII, TONE_COLORS } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { STATUS_TONES } from '../attendanceAppearance';

/** Decorative: the text below it states the counts. */
export function CountsBar({ counts }: { counts: AttendanceCounts }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Row gap={2} align="stretch" style={[styles.track, { backgroundColor: colors.muted }]}>
      {ATTENDANCE_STATUSES.filter(status => counts[status] > 0).map(status => (
        <View
          key={status}
          style={{
            flex: counts[status],
            backgroundColor: colors[TONE_COLORS[STATUS_TONES[status]].foreground],
          }}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
});
