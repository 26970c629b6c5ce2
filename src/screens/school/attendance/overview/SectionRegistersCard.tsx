import {
  calculateAttendanceRate,
  formatAttendanceRate,
  formatSectionName,
  getTeachingRights,
  isSameRegister,
  isSectionMeetingDate,
  listEnrolledStudents,
  type AttendanceCounts,
  type CalendarDate,
  type RegisterKey,
  type TakenRegister,
  type TeachingSchool,
  type TeachingSection,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column, Row } from '../../../../components/layout/Flex';
import { joinDetails } from '../../../../utils/joinDetails';
import { getRateTone } from '../attendanceAppearance';
import { listRegisterOptions } from '../registerOptions';
import { RegisterProgressLabel } from '../today/RegisterProgressLabel';
import { useRegisterProgress } from '../today/useRegisterProgress';
import { toSheetDestination } from '../toSheetDestination';
import { CountsBar } from './CountsBar';
import { describeCounts } from './describeCounts';

interface SectionRegistersCardProps {
  school: TeachingSchool;
  section: TeachingSection;
  date: CalendarDate;
  /** Undefined until the server has answered. */
  takenRegisters: TakenRegister[] | undefined;
}

export function SectionRegistersCard({
  school,
  section,
  date,
  takenRegisters,
}: SectionRegistersCardProps): ReactNode {
  const { t } = useTranslation();
  const getProgress = useRegisterProgress();
  const sectionName = formatSectionName(section);
  const options = listRegisterOptions(getTeachingRights(school, section, date), section.subjects);
  const buildKey = (subjectId: string | null): RegisterKey => ({
    organizationId: school.organizationId,
    sectionId: section.id,
    subjectId,
    date,
  });
  const findCounts = (subjectId: string | null): AttendanceCounts | undefined =>
    takenRegisters?.find(register => isSameRegister(register, buildKey(subjectId)))?.counts;
  // The daily register is the first option, so a subject is summarized only in its absence.
  const summaryOption = options.find(option => findCounts(option.value));
  const counts = summaryOption && findCounts(summaryOption.value);

  function renderStatus(): ReactNode {
    if (options.some(option => getProgress(buildKey(option.value)) === 'queued')) {
      return <RegisterProgressLabel progress="queued" />;
    }
    if (counts) {
      const rate = calculateAttendanceRate(counts);
      return <StatusLabel label={formatAttendanceRate(rate)} tone={getRateTone(rate)} />;
    }
    return isSectionMeetingDate(school, section.id, date) ? (
      takenRegisters && <StatusLabel tone="warning" label={t('attendance.notTaken')} />
    ) : (
      <StatusLabel label={t('attendance.noClass')} />
    );
  }

  return (
    <Card accessibilityLabel={sectionName} style={{ flexGrow: 1 }}>
      <Row>
        <AppText variant="heading" style={{ flex: 1 }}>
          {sectionName}
        </AppText>
        {renderStatus()}
      </Row>
      <Column gap={8}>
        <CountsBar counts={counts} />
        <AppText variant="caption" color="secondary">
          {counts
            ? joinDetails(summaryOption.value && summaryOption.label, describeCounts(counts))
            : t('students.studentCount', { count: listEnrolledStudents(section, date).length })}
        </AppText>
      </Column>
      <Row isWrapping>
        {options.map(({ value, label }) => (
          <View key={label} style={value === null ? styles.dailyLink : styles.subjectLink}>
            <Button
              isCompact
              variant={value === null ? 'tinted' : 'secondary'}
              icon={findCounts(value) && 'check'}
              label={label}
              accessibilityLabel={joinDetails(
                label,
                findCounts(value) && t('attendance.progress.taken'),
              )}
              to={toSheetDestination(buildKey(value))}
            />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dailyLink: { width: '100%' },
  subjectLink: { flexGrow: 1, maxWidth: '100%' },
});
