import type { ReactNode } from 'react';
import { QueryView } from '../../../components/states/QueryView';
import { PortalHomeLayout, type PortalHomeProps } from '../../portal/PortalHomeLayout';
import { ConflictNotice } from '../attendance/ConflictNotice';
import { useTeachingSchool } from '../attendance/useTeachingSchool';
import { TeachingDay } from './TeachingDay';

export function TeacherHome({ membership }: PortalHomeProps): ReactNode {
  const query = useTeachingSchool(membership.organizationId);
  return (
    <PortalHomeLayout membership={membership} onRefresh={query.refetch}>
      <ConflictNotice />
      <QueryView query={query} isCompact>
        {school => <TeachingDay school={school} />}
      </QueryView>
    </PortalHomeLayout>
  );
}
