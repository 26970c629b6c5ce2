import { useLinkBuilder } from '@react-navigation/native';
import type { Membership } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../components/artwork/Logo';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { CurrentUserAvatar } from '../components/common/CurrentUserAvatar';
import { IconButton } from '../components/common/IconButton';
import { Column, Row } from '../components/layout/Flex';
import type { AppTheme } from '../constants/theme';
import { useStyles } from '../hooks/useAppTheme';
import { useActiveMembership, useIsSignedIn } from '../hooks/useCurrentUser';
import { MembershipSwitcher } from '../screens/portal/MembershipSwitcher';
import { usePortalGroups, useTabItems, type NavigationItem } from './navigationItems';
import { findRoute, type NamedRoute } from './routeRegistry';
import { isTabName, type OrganizationParams } from './routeTypes';
import { SidebarLink } from './SidebarLink';
import { SidebarScrollView } from './SidebarScrollView';
import { useSidebarDestination } from './useSidebarDestination';

export interface FocusedRoute {
  name: string;
  params?: Partial<OrganizationParams>;
}

interface PortalLinksProps {
  membership: Membership;
  portalTab: NavigationItem;
  currentRoute: NamedRoute | undefined;
}

function PortalLinks({ membership, portalTab, currentRoute }: PortalLinksProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <>
      <View style={{ marginTop: 12, marginBottom: 8 }}>
        <MembershipSwitcher membership={membership} appearance="card" />
      </View>
      <SidebarLink
        item={{
          ...portalTab,
          label: t('navigation.overview'),
          icon: 'view-dashboard-outline',
          activeIcon: undefined,
        }}
        isActive={currentRoute?.name === 'Portal'}
      />
      {usePortalGroups(membership).map(({ title, items }, index) => (
        <View key={index} role="group" aria-label={title}>
          {title ? (
            <AppText variant="label" color="secondary" style={styles.groupTitle}>
              {title}
            </AppText>
          ) : null}
          {items.map(item => (
            <SidebarLink
              key={item.route.name}
              item={item}
              isActive={`${currentRoute?.path}/`.startsWith(`${item.route.path}/`)}
            />
          ))}
        </View>
      ))}
    </>
  );
}

function AccountLink(): ReactNode {
  const { t } = useTranslation();
  const destination = useSidebarDestination({ screen: 'Account' });
  return (
    <Card padding={8} to={destination}>
      <Row gap={12}>
        <CurrentUserAvatar />
        <Column isExpanded gap={0}>
          <AppText weight="bold">{t('navigation.account')}</AppText>
          <AppText variant="caption" color="secondary">
            {t('navigation.accountHint')}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

function GuestLinks({ focusedRoute: { name, params } }: { focusedRoute: FocusedRoute }): ReactNode {
  const { t } = useTranslation();
  const { buildHref } = useLinkBuilder();
  // From a tab, signing in leads to Home. From any other page, it returns to that page.
  const signInParams = isTabName(name) ? undefined : { next: buildHref(name, params) };
  return (
    <Row>
      <Button
        isExpanded
        variant="tinted"
        icon="login"
        label={t('auth.signIn')}
        to={{ screen: 'SignIn', params: signInParams }}
      />
      <IconButton icon="cog-outline" label={t('navigation.settings')} to={{ screen: 'Account' }} />
    </Row>
  );
}

export function Sidebar({ focusedRoute }: { focusedRoute: FocusedRoute }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  const membership = useActiveMembership(focusedRoute.params?.organizationId);
  const currentRoute = findRoute(focusedRoute.name);

  return (
    <View
      role="navigation"
      style={[styles.sidebar, { paddingTop: insets.top + 20, paddingBottom: insets.bottom + 16 }]}
    >
      <Row gap={12} style={styles.brand}>
        <Logo size={36} />
        <AppText variant="subtitle" weight="extrabold">
          {t('common.appName')}
        </AppText>
      </Row>
      <SidebarScrollView>
        {useTabItems().map(item => {
          const isActive = item.route.name === currentRoute?.tab;
          return isActive && membership && item.route.name === 'Portal' ? (
            <PortalLinks
              key={item.route.name}
              membership={membership}
              portalTab={item}
              currentRoute={currentRoute}
            />
          ) : (
            <SidebarLink key={item.route.name} item={item} isActive={isActive} />
          );
        })}
      </SidebarScrollView>
      {isSignedIn ? <AccountLink /> : <GuestLinks focusedRoute={focusedRoute} />}
    </View>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    sidebar: {
      width: 248,
      gap: 16,
      paddingHorizontal: 12,
      borderEndWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    brand: { paddingHorizontal: 8 },
    groupTitle: { paddingHorizontal: 12, paddingTop: 16, paddingBottom: 4 },
  });
}
