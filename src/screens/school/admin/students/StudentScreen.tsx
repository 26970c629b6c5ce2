import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import type { HeaderAction } from '../../../../components/layout/ScreenHeader';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useHasRole } from '../../../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetStudentProfileQuery } from '../../../../services/studentRecordsApi';
import { StudentProfileTabs } from './StudentProfileTabs';
import { StudentSheet } from './StudentSheet';

export function StudentScreen({ route }: RouteScreenProps<'Student'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId, studentId } = route.params;
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  const query = useGetStudentProfileQuery({ organizationId, studentId });
  const [isEditing, setIsEditing] = useState(false);
  const editAction: HeaderAction = {
    icon: 'pencil-outline',
    label: t('students.edit'),
    onPress: () => setIsEditing(true),
  };

  return (
    <Screen
      title={t('students.profile')}
      actions={isAdmin && query.currentData ? [editAction] : []}
      onRefresh={query.refetch}
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder hasBanner wideColumnCount={2} />}>
        {student => (
          <>
            <StudentProfileTabs
              key={studentId}
              organizationId={organizationId}
              student={student}
              isAdmin={isAdmin}
              requestedTab={route.params.tab}
            />
            {isEditing && (
              <StudentSheet
                organizationId={organizationId}
                student={student}
                onClose={() => setIsEditing(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
