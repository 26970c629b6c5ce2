import { countAttendanceStatuses } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlocksPlaceholder } from '../../../../components/states/BlocksPlaceholder';
import { QueryView, type QueryState } from '../../../../components/states/QueryView';
import { joinDetails } from '../../../../utils/joinDetails';
import { AttendanceRateCard } from '../AttendanceRateCard';
import type { TermAttendance } from './useTermAttendance';

export function TermRateCard({ query }: { query: QueryState<TermAttendance> }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={query} placeholder={<BlocksPlaceholder heights={[164]} />} isCompact>
      {({ periodName, records }) => (
        <AttendanceRateCard
          title={joinDetails(
            periodName,
            records.length > 0 && t('attendance.registerCount', { count: records.length }),
          )}
          scope="allRegisters"
          counts={countAttendanceStatuses(records.map(record => record.status))}
        />
      )}
    </QueryView>
  );
}
