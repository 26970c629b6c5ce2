import { formatSectionName } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { attendanceApi } from '../../../../services/attendanceApi';
import { useAppDispatch } from '../../../../store/storeHooks';
import { joinDetails } from '../../../../utils/joinDetails';
import { ChildSwitcher } from '../../shared/ChildSwitcher';
import { SelectedChildView } from '../../shared/SelectedChildView';
import { useSelectedChild } from '../../shared/useSelectedChild';
import { useDateParam } from '../useDateParam';
import { ATTENDANCE_PLACEHOLDER, StudentAttendanceView } from './StudentAttendanceView';

export function ChildAttendanceScreen({ route }: RouteScreenProps<'ChildAttendance'>): ReactNode {
  const { organizationId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const date = useDateParam(organizationId, route.params.date);
  const { student } = useSelectedChild(organizationId);

  return (
    <Screen
      title={t('attendance.title')}
      subtitle={student && joinDetails(student.name, formatSectionName(student))}
      toolbar={<ChildSwitcher organizationId={organizationId} />}
      onRefresh={() => dispatch(attendanceApi.util.invalidateTags(['Attendance']))}
    >
      <SelectedChildView organizationId={organizationId} placeholder={ATTENDANCE_PLACEHOLDER}>
        {({ id }) => (
          <StudentAttendanceView organizationId={organizationId} studentId={id} date={date} />
        )}
      </SelectedChildView>
    </Screen>
  );
}
