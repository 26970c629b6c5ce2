import type { ReactNode } from 'react';
import { QueryView } from '../../../components/states/QueryView';
import { useIsWide } from '../../../hooks/useIsWide';
import { PortalHomeLayout, type PortalHomeProps } from '../../portal/PortalHomeLayout';
import { PortalShortcuts } from '../../portal/PortalShortcuts';
import { ConflictNotice } from '../attendance/ConflictNotice';
import { OwnClassesSection } from '../dashboard/OwnClassesSection';
import { useRefreshSchoolRecords } from '../dashboard/useRefreshSchoolRecords';
import { useTeachingSchool } from '../shared/useTeachingSchool';
import { TeachingDay } from './TeachingDay';

export function TeacherHome({ membership }: PortalHomeProps): ReactNode {
  const query = useTeachingSchool(membership.organizationId);
  const isWide = useIsWide();
  const refreshRecords = useRefreshSchoolRecords();
  return (
    <PortalHomeLayout membership={membership} hasShortcuts={false} onRefresh={refreshRecords}>
      <ConflictNotice />
      <QueryView query={query} isCompact>
        {school => <TeachingDay school={school} />}
      </QueryView>
      {!isWide && <PortalShortcuts membership={membership} />}
      <OwnClassesSection organizationId={membership.organizationId} />
    </PortalHomeLayout>
  );
}
