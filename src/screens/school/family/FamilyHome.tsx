import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BlocksPlaceholder } from '../../../components/states/BlocksPlaceholder';
import { PortalHomeLayout, type PortalHomeProps } from '../../portal/PortalHomeLayout';
import { PortalShortcuts } from '../../portal/PortalShortcuts';
import { useRefreshSchoolRecords } from '../dashboard/useRefreshSchoolRecords';
import { ChildSwitcher } from '../shared/ChildSwitcher';
import { SelectedChildView } from '../shared/SelectedChildView';
import { useSelectedChild } from '../shared/useSelectedChild';
import { ChildOverview } from './ChildOverview';

/** The portal home of a parent, and of a student. */
export function FamilyHome({ membership }: PortalHomeProps): ReactNode {
  const { t } = useTranslation();
  const { organizationId, organizationName, role } = membership;
  const { students, student } = useSelectedChild(organizationId);
  const refreshRecords = useRefreshSchoolRecords();
  const roleTitle = t(role === 'parent' ? 'dashboard.family.children' : 'dashboard.family.studies');

  return (
    <PortalHomeLayout
      membership={membership}
      title={students.length === 1 ? student?.name : roleTitle}
      roleDetail={organizationName}
      hasShortcuts={false}
      toolbar={<ChildSwitcher organizationId={organizationId} />}
      onRefresh={refreshRecords}
    >
      <SelectedChildView
        organizationId={organizationId}
        placeholder={
          <BlocksPlaceholder heights={[70, 160, 250]} wideColumns={[[70, 200, 320], [614]]} />
        }
      >
        {child => (
          <ChildOverview
            organizationId={organizationId}
            student={child}
            shortcuts={<PortalShortcuts membership={membership} />}
          />
        )}
      </SelectedChildView>
    </PortalHomeLayout>
  );
}
