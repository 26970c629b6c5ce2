import type { Membership } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutTile } from '../../components/common/ShortcutTile';
import { Grid } from '../../components/layout/Grid';
import { Screen, type ScreenProps } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useIsWide } from '../../hooks/useIsWide';
import { usePortalItems } from '../../navigation/navigationItems';
import { ListingStatusNotice } from '../onboarding/ListingStatusNotice';
import { MembershipSwitcher } from './MembershipSwitcher';

export interface PortalHomeProps {
  membership: Membership;
}

/** The frame of every role's portal home. On a phone it ends with the shortcuts that replace the sidebar. */
export function PortalHomeLayout({
  membership,
  children,
  ...screenProps
}: PortalHomeProps &
  Partial<Pick<ScreenProps, 'actions' | 'toolbar' | 'onRefresh' | 'children'>>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const items = usePortalItems(membership);

  return (
    <Screen
      {...screenProps}
      title={membership.organizationName}
      subtitle={t(`common.roles.${membership.role}`)}
      titleContent={
        isWide ? undefined : <MembershipSwitcher membership={membership} appearance="title" />
      }
    >
      <ListingStatusNotice membership={membership} />
      {children}
      {!isWide && items.length > 0 && (
        <Section title={t('navigation.shortcuts')}>
          <Grid columnCount={4} gap={8}>
            {items.map(({ route, label, icon, tone, destination }) => (
              <ShortcutTile
                key={route.name}
                label={label}
                icon={icon}
                tone={tone}
                to={destination}
              />
            ))}
          </Grid>
        </Section>
      )}
    </Screen>
  );
}
