import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { attendanceApi } from '../../../../services/attendanceApi';
import { useAppDispatch } from '../../../../store/storeHooks';
import { ChildSwitcher } from '../../shared/ChildSwitcher';
import { describeLinkedStudent } from '../../shared/describeLinkedStudent';
import { getLastEnrolledDate } from '../../shared/getLastEnrolledDate';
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
      subtitle={student && describeLinkedStudent(student)}
      toolbar={<ChildSwitcher organizationId={organizationId} />}
      onRefresh={() => dispatch(attendanceApi.util.invalidateTags(['Attendance']))}
    >
      <SelectedChildView organizationId={organizationId} placeholder={ATTENDANCE_PLACEHOLDER}>
        {child => (
          <StudentAttendanceView
            organizationId={organizationId}
            studentId={child.id}
            date={route.params.date ? date : getLastEnrolledDate(child, date)}
          />
        )}
      </SelectedChildView>
    </Screen>
  );
}
