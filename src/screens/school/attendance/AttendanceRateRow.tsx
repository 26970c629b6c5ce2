import { calculateAttendanceRate, formatAttendanceRate, type AttendanceCounts } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PressAction } from '../../../components/animations/AnimatedPressable';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { getRateTone } from './attendanceAppearance';

interface AttendanceRateRowProps extends PressAction {
  title: string;
  subtitle?: string;
  counts: AttendanceCounts;
}

export function AttendanceRateRow({ counts, ...rowProps }: AttendanceRateRowProps): ReactNode {
  const { t } = useTranslation();
  const rate = calculateAttendanceRate(counts);
  return (
    <ListRow
      {...rowProps}
      trailing={
        <AppText weight="bold" isNumeric>
          {formatAttendanceRate(rate)}
        </AppText>
      }
    >
      <View style={{ paddingVertical: 5 }}>
        <ProgressBar
          fraction={rate ?? 0}
          tone={getRateTone(rate)}
          accessibilityLabel={t('attendance.rate')}
        />
      </View>
    </ListRow>
  );
}
