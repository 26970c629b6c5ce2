import { calculateAttendanceRate, formatAttendanceRate, formatSectionName } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { getRateTone } from '../attendance/attendanceAppearance';
import type { DashboardProps } from './dashboardProps';

const MAX_SECTION_COUNT = 4;

/** The sections with the lowest attendance in the period. */
export function SectionRatesSection({ params, dashboard }: DashboardProps): ReactNode {
  const { t } = useTranslation();
  const { sections } = dashboard.attendance;
  const lowestSections = sections
    .map(section => ({ ...section, rate: calculateAttendanceRate(section.counts) }))
    .sort((first, second) => (first.rate ?? 1) - (second.rate ?? 1))
    .slice(0, MAX_SECTION_COUNT);
  const isTruncated = sections.length > MAX_SECTION_COUNT;

  return (
    <Section
      title={t(isTruncated ? 'dashboard.attendance.lowest' : 'dashboard.attendance.byClass')}
    >
      <RowGroup>
        {lowestSections.map(({ sectionId, rate, ...section }) => (
          <ListRow
            key={sectionId}
            title={formatSectionName(section)}
            trailing={
              <AppText weight="bold" isNumeric>
                {formatAttendanceRate(rate)}
              </AppText>
            }
            to={{ screen: 'Attendance', params: { ...params, view: 'month', sectionId } }}
          >
            <View style={{ paddingVertical: 5 }}>
              <ProgressBar
                fraction={rate ?? 0}
                tone={getRateTone(rate)}
                accessibilityLabel={t('attendance.rate')}
              />
            </View>
          </ListRow>
        ))}
        {sections.length === 0 && (
          <ListRow
            icon="calendar-check-outline"
            tone="neutral"
            title={t('attendance.allRegisters')}
            subtitle={t('attendance.noRegisters')}
            to={{ screen: 'Attendance', params }}
          />
        )}
      </RowGroup>
    </Section>
  );
}
