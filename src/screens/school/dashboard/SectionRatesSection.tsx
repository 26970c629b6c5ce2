import { calculateAttendanceRate, formatSectionName } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { AttendanceRateRow } from '../attendance/AttendanceRateRow';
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
        {lowestSections.map(({ sectionId, counts, ...section }) => (
          <AttendanceRateRow
            key={sectionId}
            title={formatSectionName(section)}
            counts={counts}
            to={{ screen: 'Attendance', params: { ...params, view: 'month', sectionId } }}
          />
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
