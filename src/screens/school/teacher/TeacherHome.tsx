import type { ReactNode } from 'react';
import { Grid } from '../../../components/layout/Grid';
import { BlocksPlaceholder } from '../../../components/states/BlocksPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useIsWide } from '../../../hooks/useIsWide';
import { PortalHomeLayout, type PortalHomeProps } from '../../portal/PortalHomeLayout';
import { ConflictNotice } from '../attendance/ConflictNotice';
import { OwnClassesSection } from '../dashboard/OwnClassesSection';
import { useRefreshSchoolRecords } from '../dashboard/useRefreshSchoolRecords';
import { useTeachingSchool } from '../shared/useTeachingSchool';
import { NextRegisterCard } from './NextRegisterCard';
import { ShortcutStrip } from './ShortcutStrip';
import { TeacherTasksSection } from './TeacherTasksSection';
import { TeachingDay } from './TeachingDay';

export function TeacherHome({ membership }: PortalHomeProps): ReactNode {
  const query = useTeachingSchool(membership.organizationId);
  const isWide = useIsWide();
  const refreshRecords = useRefreshSchoolRecords();
  return (
    <PortalHomeLayout membership={membership} hasShortcuts={false} onRefresh={refreshRecords}>
      <ConflictNotice />
      <QueryView query={query} placeholder={<BlocksPlaceholder heights={[170]} />} isCompact>
        {school => <NextRegisterCard school={school} />}
      </QueryView>
      {!isWide && <ShortcutStrip membership={membership} />}
      {query.currentData && (
        <Grid wideColumnCount={2} gap={16}>
          <TeacherTasksSection school={query.currentData} />
          <TeachingDay school={query.currentData} />
        </Grid>
      )}
      <OwnClassesSection organizationId={membership.organizationId} />
    </PortalHomeLayout>
  );
}
