import type { Membership } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from '../../components/layout/Screen';
import { useIsWide } from '../../hooks/useIsWide';
import { joinDetails } from '../../utils/joinDetails';
import { ListingStatusNotice } from '../onboarding/ListingStatusNotice';
import { MembershipSwitcher } from './MembershipSwitcher';
import { PortalShortcuts } from './PortalShortcuts';

export interface PortalHomeProps {
  membership: Membership;
}

interface PortalHomeLayoutProps
  extends
    PortalHomeProps,
    Partial<Pick<ScreenProps, 'title' | 'actions' | 'toolbar' | 'onRefresh' | 'children'>> {
  /** Follows the role's name in the header. */
  roleDetail?: string;
  /** False when `children` include their own shortcuts. */
  hasShortcuts?: boolean;
}

/** The frame of every role's portal home. On a phone it ends with the shortcuts that replace the sidebar. */
export function PortalHomeLayout({
  membership,
  title = membership.organizationName,
  roleDetail,
  hasShortcuts = true,
  children,
  ...screenProps
}: PortalHomeLayoutProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const headings = {
    title,
    subtitle: joinDetails(t(`common.roles.${membership.role}`), roleDetail),
  };

  return (
    <Screen
      {...screenProps}
      {...headings}
      titleContent={
        isWide ? undefined : (
          <MembershipSwitcher {...headings} membership={membership} appearance="title" />
        )
      }
    >
      <ListingStatusNotice membership={membership} />
      {children}
      {!isWide && hasShortcuts && <PortalShortcuts membership={membership} />}
    </Screen>
  );
}
