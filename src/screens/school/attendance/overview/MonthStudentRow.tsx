import {
  calculateAttendanceRate,
  countAttendanceStatuses,
  formatAttendanceRate,
  type AttendanceStatus,
  type CalendarDate,
  type SectionAttendanceRow,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedPressable } from '../../../../components/animations/AnimatedPressable';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Row } from '../../../../components/layout/Flex';
import { TONE_COLORS } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useIsWide } from '../../../../hooks/useIsWide';
import type { Destination } from '../../../../navigation/routeTypes';
import { joinDetails } from '../../../../utils/joinDetails';
import { getRateTone, STATUS_TONES } from '../attendanceAppearance';
import { describeCounts } from './describeCounts';
import { monthTableStyles } from './monthTableStyles';

interface MonthStudentRowProps {
  row: SectionAttendanceRow;
  /** The dates on which the section has a register. */
  dates: CalendarDate[];
  to: Destination;
}

function StatusCell({ status }: { status: AttendanceStatus | undefined }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (!status) {
    return <View style={monthTableStyles.dateColumn} />;
  }
  const { foreground, background } = TONE_COLORS[STATUS_TONES[status]];
  const isException = status !== 'present';
  return (
    <View
      style={[
        monthTableStyles.dateColumn,
        { backgroundColor: colors[isException ? foreground : background] },
      ]}
    >
      <AppText variant="label" color={isException ? 'onPrimary' : foreground}>
        {t(`attendance.initials.${status}`)}
      </AppText>
    </View>
  );
}

export function MonthStudentRow({ row, dates, to }: MonthStudentRowProps): ReactNode {
  const isWide = useIsWide();
  const { colors } = useAppTheme();
  const counts = countAttendanceStatuses(Object.values(row.statusByDate));
  const rate = calculateAttendanceRate(counts);
  const rateLabel = <StatusLabel label={formatAttendanceRate(rate)} tone={getRateTone(rate)} />;

  if (!isWide) {
    return (
      <ListRow
        leading={<Avatar name={row.name} />}
        title={row.name}
        subtitle={describeCounts(counts)}
        trailing={rateLabel}
        to={to}
      />
    );
  }
  return (
    <AnimatedPressable
      to={to}
      aria-label={joinDetails(row.name, describeCounts(counts), formatAttendanceRate(rate))}
      pressedScale={1}
      style={[monthTableStyles.row, { paddingVertical: 7, backgroundColor: colors.surface }]}
    >
      <AppText weight="bold" style={monthTableStyles.nameColumn}>
        {row.name}
      </AppText>
      <Row gap={4} isExpanded>
        {dates.map(date => (
          <StatusCell key={date} status={row.statusByDate[date]} />
        ))}
      </Row>
      <Row style={monthTableStyles.rateColumn}>{rateLabel}</Row>
    </AnimatedPressable>
  );
}
