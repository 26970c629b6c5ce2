import {
  countAttendanceStatuses,
  getMonthRange,
  type RegisterKey,
  type SectionAttendanceRow,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../../components/layout/Flex';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useIsWide } from '../../../../hooks/useIsWide';
import { useGetSectionAttendanceQuery } from '../../../../services/attendanceApi';
import { AttendanceRateCard } from '../AttendanceRateCard';
import { MonthDateHeader } from './MonthDateHeader';
import { MonthStudentRow } from './MonthStudentRow';

/** The month that contains `registerKey.date`: one row per student, one mark per register. */
export function MonthTable({ registerKey }: { registerKey: RegisterKey }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { date, ...sectionKey } = registerKey;
  const query = useGetSectionAttendanceQuery({ ...sectionKey, ...getMonthRange(date) });

  function renderRows(rows: SectionAttendanceRow[]): ReactNode {
    const dates = [...new Set(rows.flatMap(row => Object.keys(row.statusByDate)))].sort();
    return (
      <VirtualList
        items={dates.length > 0 ? rows : []}
        getKey={row => row.id}
        renderItem={row => (
          <MonthStudentRow
            row={row}
            dates={dates}
            to={{
              screen: 'StudentAttendance',
              params: { organizationId: registerKey.organizationId, studentId: row.id, date },
            }}
          />
        )}
        header={
          <Column>
            <AttendanceRateCard
              title={t('attendance.registerCount', { count: dates.length })}
              scope="oneRegister"
              counts={countAttendanceStatuses(rows.flatMap(row => Object.values(row.statusByDate)))}
            />
            {isWide && dates.length > 0 && (
              <MonthDateHeader registerKey={registerKey} dates={dates} />
            )}
          </Column>
        }
        emptyState={
          <EmptyState
            isCompact
            icon="calendar-blank-outline"
            title={t('attendance.emptyMonth.title')}
            message={t('attendance.emptyMonth.message')}
          />
        }
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
      {renderRows}
    </QueryView>
  );
}
