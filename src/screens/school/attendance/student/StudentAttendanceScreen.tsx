import { getMonthRange } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import { ErrorState } from '../../../../components/states/ErrorState';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { attendanceApi, useGetStudentAttendanceQuery } from '../../../../services/attendanceApi';
import { useAppDispatch } from '../../../../store/storeHooks';
import { useDateParam } from '../useDateParam';
import { StudentAttendanceView } from './StudentAttendanceView';

export function StudentAttendanceScreen({
  route,
}: RouteScreenProps<'StudentAttendance'>): ReactNode {
  const { organizationId, studentId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const date = useDateParam(organizationId, route.params.date);
  const { data, error, refetch } = useGetStudentAttendanceQuery({
    organizationId,
    studentId,
    ...getMonthRange(date),
  });

  return (
    <Screen
      title={t('attendance.title')}
      subtitle={data?.studentName}
      onRefresh={() => dispatch(attendanceApi.util.invalidateTags(['Attendance']))}
    >
      {error && !data ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <StudentAttendanceView organizationId={organizationId} studentId={studentId} date={date} />
      )}
    </Screen>
  );
}
